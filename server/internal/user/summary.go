package user

import (
	"github.com/google/uuid"

	"throughline/server/api"
)

// Summary holds the columns of users that other users may see.
type Summary struct {
	ID              uuid.UUID
	Nickname        string
	AvatarFileID    *uuid.UUID
	YearsPlaying    int
	YearsCoaching   *int
	IsPublicProfile bool
}

// URLSigner returns the signed URL of a file, or nil for no file.
type URLSigner interface {
	SignOptionalURL(fileID *uuid.UUID) *string
}

// TableName implements gorm's Tabler.
func (Summary) TableName() string { return "users" }

// ToAPI returns the summary with a signed avatar URL.
func (s Summary) ToAPI(signer URLSigner) api.UserSummary {
	return api.UserSummary{
		ID:              s.ID,
		Nickname:        s.Nickname,
		AvatarURL:       signer.SignOptionalURL(s.AvatarFileID),
		YearsPlaying:    s.YearsPlaying,
		YearsCoaching:   s.YearsCoaching,
		IsPublicProfile: s.IsPublicProfile,
	}
}
