package media

import (
	"crypto/hmac"
	"encoding/base64"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"throughline/server/api"
	"throughline/server/internal/config"
	"throughline/server/internal/problem"
)

// A URL stays the same for one period, so that image caches hit, and is valid for one to two periods.
const signingPeriod = 3 * time.Hour

// Signer creates and verifies expiring media URLs.
type Signer struct {
	key     config.Key
	baseURL string
}

// NewSigner returns a Signer for URLs below publicURL.
func NewSigner(signingKey config.SigningKey, publicURL string) *Signer {
	return &Signer{key: signingKey.DeriveKey("media URL"), baseURL: strings.TrimSuffix(publicURL, "/") + "/media/"}
}

// SignURL returns a URL that downloads the file without other credentials.
func (s *Signer) SignURL(fileID uuid.UUID) string {
	return s.SignURLUntil(fileID, time.Now().Truncate(signingPeriod).Add(2*signingPeriod))
}

// SignOptionalURL is SignURL for a file that can be absent.
func (s *Signer) SignOptionalURL(fileID *uuid.UUID) *string {
	if fileID == nil {
		return nil
	}
	return new(s.SignURL(*fileID))
}

// SignURLUntil returns a URL that expires at expiresAt.
func (s *Signer) SignURLUntil(fileID uuid.UUID, expiresAt time.Time) string {
	id, expires := fileID.String(), strconv.FormatInt(expiresAt.Unix(), 10)
	return s.baseURL + id + "?expires=" + expires + "&signature=" + s.computeSignature(id, expires)
}

// VerifyURL checks the parts of a signed URL and returns its file ID.
func (s *Signer) VerifyURL(id, expires, signature string) (uuid.UUID, error) {
	expiresAtSeconds, err := strconv.ParseInt(expires, 10, 64)
	if err != nil || time.Now().Unix() >= expiresAtSeconds || !hmac.Equal([]byte(signature), []byte(s.computeSignature(id, expires))) {
		return uuid.Nil, problem.New(api.ProblemCodeInvalidSignature, "the URL has expired or its signature is invalid")
	}
	return uuid.Parse(id)
}

func (s *Signer) computeSignature(id, expires string) string {
	return base64.RawURLEncoding.EncodeToString(s.key.ComputeMAC(id + ":" + expires))
}
