package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"throughline/server/api"
	"throughline/server/internal/media"
	"throughline/server/internal/media/probe"
	"throughline/server/internal/user"
)

// SetAvatar makes an image upload the avatar and deletes the previous one.
func (s *Service) SetAvatar(ctx context.Context, userID uuid.UUID, uploadID string) (api.Profile, error) {
	image, err := s.files.InspectUpload(ctx, userID, uploadID, probe.ReadImage)
	if err != nil {
		return api.Profile{}, err
	}
	return s.replaceAvatar(ctx, userID, &image)
}

// DeleteAvatar removes the avatar and its file.
func (s *Service) DeleteAvatar(ctx context.Context, userID uuid.UUID) (api.Profile, error) {
	return s.replaceAvatar(ctx, userID, nil)
}

func (s *Service) replaceAvatar(ctx context.Context, userID uuid.UUID, image *media.Upload) (api.Profile, error) {
	err := s.files.DeleteWithFiles(ctx, func(tx *gorm.DB) (previousFileIDs []uuid.UUID, err error) {
		caller, err := user.LockCaller(tx, userID)
		if err != nil {
			return nil, err
		}
		if caller.AvatarFileID != nil {
			if image != nil && image.FileID == *caller.AvatarFileID {
				return nil, nil
			}
			previousFileIDs = append(previousFileIDs, *caller.AvatarFileID)
		}
		var fileID *uuid.UUID
		if image != nil {
			fileID = &image.FileID
			if err := media.AttachUpload(tx, *image); err != nil {
				return nil, err
			}
		}
		return previousFileIDs, tx.Model(&caller).Update("avatar_file_id", fileID).Error
	})
	if err != nil {
		return api.Profile{}, err
	}
	return s.GetProfile(ctx, userID)
}
