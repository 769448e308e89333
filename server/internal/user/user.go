// Package user holds the user row, which every other resource locks or refers to.
package user

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

// User is a row of users.
type User struct {
	ID                  uuid.UUID
	Email               string
	Role                *api.Role
	Nickname            string
	Gender              api.Gender
	YearsPlaying        int
	YearsCoaching       *int
	Bio                 string
	AvatarFileID        *uuid.UUID
	LearnerCode         *string
	IsPublicProfile     bool
	IsPublishingBlocked bool
	Revision            int64
	RecordBytes         int64
	CreatedAt           time.Time
}

// HasRole reports whether the user has chosen role.
func (u User) HasRole(role api.Role) bool {
	return u.Role != nil && *u.Role == role
}

// RequireRole returns a problem unless the user has role.
func (u User) RequireRole(role api.Role) error {
	if u.HasRole(role) {
		return nil
	}
	code := api.ProblemCodeLearnerRoleRequired
	if role == api.RoleCoach {
		code = api.ProblemCodeCoachRoleRequired
	}
	return problem.New(code, "user %s does not have the role %s", u.ID, role)
}

// GetCaller loads the authenticated user. An access token can outlive its
// account, so a missing row is an unauthorized problem.
func GetCaller(db *gorm.DB, userID uuid.UUID) (User, error) {
	var caller User
	err := db.Take(&caller, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, problem.New(api.ProblemCodeUnauthorized, "user %s has been deleted", userID)
	}
	if err != nil {
		return User{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	return caller, nil
}

// LockCaller is GetCaller with a row lock, which serialises the account's writes until tx ends.
// The lock mode does not block other users' rows from referring to this one.
func LockCaller(tx *gorm.DB, userID uuid.UUID) (User, error) {
	return GetCaller(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), userID)
}
