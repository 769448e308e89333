package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"
	tusd "github.com/tus/tusd/v2/pkg/handler"
	expslog "golang.org/x/exp/slog"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"throughline/server/api"
	"throughline/server/internal/config"
	"throughline/server/internal/problem"
	"throughline/server/internal/user"
)

const (
	maxUnattachedUploads = 1000
	ownerCacheSize       = 4096
	acquireLockTimeout   = 10 * time.Second
)

// Uploads serves tus 1.0 through tusd, for an upload's owner only.
// Its Serve methods return an error only if they have written no response.
type Uploads struct {
	files   *Files
	handler *tusd.UnroutedHandler
	// Saves a query for each chunk. An owner never changes, and storage itself reports a purged upload.
	ownerIDsByUploadID *lru.Cache[string, uuid.UUID]
}

// NewUploads returns Uploads whose URLs are below settings.PublicURL.
func NewUploads(files *Files, locker tusd.Locker, settings config.Server) (*Uploads, error) {
	composer := tusd.NewStoreComposer()
	composer.UseCore(&quotaStore{DataStore: files.storage, files: files, limitBytes: settings.Limits.StorageBytes})
	composer.UseLocker(locker)
	handler, err := tusd.NewUnroutedHandler(tusd.Config{
		StoreComposer:      composer,
		BasePath:           strings.TrimSuffix(settings.PublicURL, "/") + "/uploads/",
		MaxSize:            settings.Limits.UploadBytes,
		AcquireLockTimeout: acquireLockTimeout,
		Cors:               &tusd.CorsConfig{Disable: true},
		// Failures reach the request log through the returned errors.
		Logger: expslog.New(expslog.NewTextHandler(io.Discard, &expslog.HandlerOptions{Level: expslog.LevelError})),
	})
	if err != nil {
		return nil, fmt.Errorf("configure tusd: %w", err)
	}
	ownerCache, err := lru.New[string, uuid.UUID](ownerCacheSize)
	return &Uploads{files: files, handler: handler, ownerIDsByUploadID: ownerCache}, err
}

// ServeCreation handles POST /uploads.
func (u *Uploads) ServeCreation(writer http.ResponseWriter, request *http.Request, ownerID uuid.UUID) error {
	state := &creation{ownerID: ownerID}
	request = request.WithContext(context.WithValue(request.Context(), creationKey{}, state))
	tusErr := u.runHandler(writer, request, u.handler.PostFile)
	if state.err != nil {
		return state.err
	}
	return tusErr
}

// ServeTransfer handles HEAD and PATCH of an upload.
func (u *Uploads) ServeTransfer(writer http.ResponseWriter, request *http.Request, ownerID uuid.UUID, uploadID string) error {
	if knownOwnerID, isKnown := u.ownerIDsByUploadID.Get(uploadID); !isKnown || knownOwnerID != ownerID {
		if _, err := u.findOwnUpload(request.Context(), ownerID, uploadID); err != nil {
			return err
		}
		u.ownerIDsByUploadID.Add(uploadID, ownerID)
	}
	// tusd reads the upload ID from the whole path.
	request = request.Clone(request.Context())
	request.URL.Path = uploadID
	if request.Method == http.MethodHead {
		return u.runHandler(writer, request, u.handler.HeadFile)
	}
	return u.runHandler(writer, request, u.handler.PatchFile)
}

// DiscardUpload deletes an unattached upload.
func (u *Uploads) DiscardUpload(ctx context.Context, ownerID uuid.UUID, uploadID string) error {
	file, err := u.findOwnUpload(ctx, ownerID, uploadID)
	if err != nil {
		return err
	}
	return u.files.DeleteWithFiles(ctx, func(tx *gorm.DB) ([]uuid.UUID, error) {
		err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&file, "state = ?", stateUnattached).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil, problem.New(api.ProblemCodeUploadInUse, "upload %s belongs to a record", uploadID)
		}
		return []uuid.UUID{file.ID}, err
	})
}

// findOwnUpload reports a missing upload with the status 404, as tus requires.
func (u *Uploads) findOwnUpload(ctx context.Context, ownerID uuid.UUID, uploadID string) (File, error) {
	ctx, cancel := context.WithTimeout(ctx, acquireLockTimeout)
	defer cancel()
	file, err := u.files.findUpload(ctx, ownerID, uploadID)
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		refusal.Status = http.StatusNotFound
	}
	return file, err
}

func (u *Uploads) runHandler(writer http.ResponseWriter, request *http.Request, handle http.HandlerFunc) error {
	interceptor := newErrorInterceptor(writer)
	u.handler.Middleware(handle).ServeHTTP(interceptor, request)
	return interceptor.getError()
}

type creationKey struct{}

// creation passes the owner through tusd to quotaStore, and the store's error back.
type creation struct {
	ownerID uuid.UUID
	err     error
}

// quotaStore gives each new upload a row in files, within its owner's storage limit.
type quotaStore struct {
	tusd.DataStore
	files      *Files
	limitBytes int64
}

func (s *quotaStore) NewUpload(ctx context.Context, info tusd.FileInfo) (upload tusd.Upload, err error) {
	state := ctx.Value(creationKey{}).(*creation)
	defer func() { state.err = err }()
	ctx, cancel := context.WithTimeout(ctx, acquireLockTimeout)
	defer cancel()

	file, upload, err := s.files.createStorageUpload(ctx, &state.ownerID, info.Size)
	if err != nil {
		return nil, err
	}
	if err := s.files.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.insertFile(tx, file) }); err != nil {
		return nil, errors.Join(err, s.files.removeContent(ctx, file))
	}
	return upload, nil
}

func (s *quotaStore) insertFile(tx *gorm.DB, file File) error {
	// Lock the owner so that concurrent creations cannot exceed limitBytes together.
	if _, err := user.LockCaller(tx, *file.OwnerID); err != nil {
		return err
	}
	usage, err := GetUsage(tx, *file.OwnerID)
	if err != nil {
		return err
	}
	if usage.UsedBytes+file.SizeBytes > s.limitBytes {
		return problem.New(api.ProblemCodeStorageLimitReached,
			"Upload-Length is %d, and %d of %d bytes are used", file.SizeBytes, usage.UsedBytes, s.limitBytes)
	}
	if usage.UnattachedCount >= maxUnattachedUploads {
		return problem.New(api.ProblemCodeStorageLimitReached, "the account has %d unattached uploads", usage.UnattachedCount)
	}
	return tx.Create(&file).Error
}
