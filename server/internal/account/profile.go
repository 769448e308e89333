// Package account implements the signed-in user's profile and account deletion.
package account

import (
	"context"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/database"
	"throughline/server/internal/media"
	"throughline/server/internal/optional"
	"throughline/server/internal/problem"
	"throughline/server/internal/user"
)

// Service implements the /me routes.
type Service struct {
	db                *gorm.DB
	files             *media.Files
	signer            *media.Signer
	storageLimitBytes int64
}

// NewService returns a Service.
func NewService(db *gorm.DB, files *media.Files, signer *media.Signer, storageLimitBytes int64) *Service {
	return &Service{db: db, files: files, signer: signer, storageLimitBytes: storageLimitBytes}
}

// GetProfile returns the profile of userID.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (api.Profile, error) {
	db := s.db.WithContext(ctx)
	caller, err := user.GetCaller(db, userID)
	if err != nil {
		return api.Profile{}, err
	}
	usage, err := media.GetUsage(db, userID)
	return api.Profile{
		ID:                caller.ID,
		Email:             caller.Email,
		Role:              caller.Role,
		Nickname:          caller.Nickname,
		Gender:            caller.Gender,
		YearsPlaying:      caller.YearsPlaying,
		YearsCoaching:     caller.YearsCoaching,
		Bio:               caller.Bio,
		AvatarURL:         s.signer.SignOptionalURL(caller.AvatarFileID),
		LearnerCode:       caller.LearnerCode,
		IsPublicProfile:   caller.IsPublicProfile,
		StorageUsedBytes:  usage.UsedBytes,
		StorageLimitBytes: s.storageLimitBytes,
		CreatedAt:         caller.CreatedAt,
	}, err
}

// UpdateProfile changes the fields that are present in update.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, update api.ProfileUpdate) (api.Profile, error) {
	saveProfile := func(tx *gorm.DB) error {
		caller, err := user.LockCaller(tx, userID)
		if err != nil {
			return err
		}
		if err := applyUpdate(&caller, update); err != nil {
			return err
		}
		return tx.Save(&caller).Error
	}
	err := s.db.WithContext(ctx).Transaction(saveProfile)
	if database.IsUniqueViolation(err) {
		// The random learner code is taken. The second attempt generates another.
		err = s.db.WithContext(ctx).Transaction(saveProfile)
	}
	if err != nil {
		return api.Profile{}, err
	}
	return s.GetProfile(ctx, userID)
}

func applyUpdate(caller *user.User, update api.ProfileUpdate) error {
	if update.Role != nil && !caller.HasRole(*update.Role) {
		if err := assignRole(caller, *update.Role); err != nil {
			return err
		}
	}
	optional.Assign(&caller.Nickname, update.Nickname)
	optional.Assign(&caller.Gender, update.Gender)
	optional.Assign(&caller.YearsPlaying, update.YearsPlaying)
	optional.Assign(&caller.Bio, update.Bio)
	if caller.HasRole(api.RoleCoach) {
		optional.Assign(caller.YearsCoaching, update.YearsCoaching)
		optional.Assign(&caller.IsPublicProfile, update.IsPublicProfile)
	}
	caller.Nickname = strings.TrimSpace(caller.Nickname)
	if caller.Role != nil && !strings.ContainsFunc(caller.Nickname, isVisible) {
		return problem.New(api.ProblemCodeInvalidRequest, "nickname has no visible character")
	}
	if caller.IsPublicProfile && caller.IsPublishingBlocked {
		return problem.New(api.ProblemCodePublishingBlocked, "an operator has unpublished coach %s", caller.ID)
	}
	return nil
}

func isVisible(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
}

func assignRole(caller *user.User, role api.Role) error {
	if caller.Role != nil {
		return problem.New(api.ProblemCodeRoleAlreadySet, "role is already %s", *caller.Role)
	}
	caller.Role = &role
	if role == api.RoleCoach {
		caller.YearsCoaching = new(0)
	} else {
		caller.LearnerCode = new(user.GenerateLearnerCode())
	}
	return nil
}
