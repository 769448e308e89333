package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/tus/tusd/v2/pkg/filestore"
	tusd "github.com/tus/tusd/v2/pkg/handler"
)

const (
	directoryMode      = 0o700
	fileMode           = 0o600
	directoryBatchSize = 1000
)

// Disk keeps files in one directory.
type Disk struct {
	filestore.FileStore
}

// NewDisk creates directory if it is absent.
func NewDisk(directory string) (*Disk, error) {
	absoluteDirectory, err := filepath.Abs(directory)
	if err == nil {
		err = os.MkdirAll(absoluteDirectory, directoryMode)
	}
	if err != nil {
		return nil, fmt.Errorf("create STORAGE_DIRECTORY %q: %w", directory, err)
	}
	return &Disk{filestore.FileStore{Path: absoluteDirectory, DirModePerm: directoryMode, FileModePerm: fileMode}}, nil
}

// FinalizeUpload flushes the file, so that a committed record survives a power failure.
func (d *Disk) FinalizeUpload(_ context.Context, fileID uuid.UUID, _ tusd.Upload) error {
	file, err := os.OpenFile(d.getPath(fileID), os.O_WRONLY, fileMode)
	if err != nil {
		return err
	}
	return errors.Join(file.Sync(), file.Close())
}

// OpenFile implements Storage.
func (d *Disk) OpenFile(_ context.Context, fileID uuid.UUID, _ int64) (io.ReadSeekCloser, error) {
	return os.Open(d.getPath(fileID))
}

// DeleteFile implements Storage.
func (d *Disk) DeleteFile(_ context.Context, fileID uuid.UUID) error {
	for _, suffix := range objectSuffixes {
		if err := os.Remove(d.getPath(fileID) + suffix); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// WalkFiles implements Storage.
func (d *Disk) WalkFiles(_ context.Context, cutoff time.Time, visit func([]uuid.UUID) error) error {
	directory, err := os.Open(d.Path)
	if err != nil {
		return err
	}
	defer directory.Close()
	for {
		entries, err := directory.Readdir(directoryBatchSize)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return err
		}
		var fileIDs []uuid.UUID
		for _, entry := range entries {
			if fileID, isOwnObject := parseObjectName(entry.Name()); isOwnObject && entry.ModTime().Before(cutoff) {
				fileIDs = append(fileIDs, fileID)
			}
		}
		if err := visit(fileIDs); err != nil {
			return err
		}
	}
}

func (d *Disk) getPath(fileID uuid.UUID) string {
	return filepath.Join(d.Path, fileID.String())
}
