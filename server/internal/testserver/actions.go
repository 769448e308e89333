package testserver

import (
	"net/http"
	"path"
	"strconv"
	"time"

	"github.com/google/uuid"

	"throughline/server/api"
	"throughline/server/internal/testmedia"
)

// RequestCode asks for a sign-in code and returns it from the mailbox.
func (s *Server) RequestCode(email string) string {
	s.TB.Helper()
	s.NewVisitor().SendJSON(http.MethodPost, "/auth/code", Object{"email": email}).RequireStatus(http.StatusNoContent)
	return s.Mailbox.GetCode(email)
}

// VerifyCode sends one verification attempt.
func (s *Server) VerifyCode(email, code string) Response {
	s.TB.Helper()
	return s.NewVisitor().SendJSON(http.MethodPost, "/auth/verify", Object{"email": email, "code": code})
}

// SignIn goes through the email code flow.
func (s *Server) SignIn(email string) *Client {
	s.TB.Helper()
	return &Client{server: s, SignIn: Decode[api.SignIn](s.VerifyCode(email, s.RequestCode(email)))}
}

// SignUp creates an account with a random email, and applies profile to it.
func (s *Server) SignUp(profile Object) *Client {
	s.TB.Helper()
	client := s.SignIn(uuid.NewString() + "@throughline.test")
	client.User = Decode[api.Profile](client.SendJSON(http.MethodPatch, "/me", profile))
	return client
}

// SignUpLearner creates a learner.
func (s *Server) SignUpLearner() *Client {
	s.TB.Helper()
	return s.SignUp(Object{"role": "learner", "nickname": "Lee"})
}

// SignUpCoach creates a coach with a public profile.
func (s *Server) SignUpCoach() *Client {
	s.TB.Helper()
	return s.SignUp(Object{"role": "coach", "nickname": "Casey", "isPublicProfile": true})
}

// RequestUpload sends the tus creation request.
func (c *Client) RequestUpload(sizeBytes int) Response {
	c.server.TB.Helper()
	return c.SendBytes(http.MethodPost, "/uploads", Headers{"Tus-Resumable": "1.0.0", "Upload-Length": strconv.Itoa(sizeBytes)}, nil)
}

// CreateUpload returns the ID of a new, empty upload.
func (c *Client) CreateUpload(sizeBytes int) string {
	c.server.TB.Helper()
	response := c.RequestUpload(sizeBytes)
	response.RequireStatus(http.StatusCreated)
	return path.Base(response.Header.Get("Location"))
}

// BuildChunkHeaders returns the headers of a tus PATCH at offset.
func BuildChunkHeaders(offset int) Headers {
	return Headers{"Tus-Resumable": "1.0.0", "Content-Type": "application/offset+octet-stream", "Upload-Offset": strconv.Itoa(offset)}
}

// AppendChunk sends one tus PATCH.
func (c *Client) AppendChunk(uploadID string, offset int, chunk []byte) Response {
	c.server.TB.Helper()
	return c.SendBytes(http.MethodPatch, "/uploads/"+uploadID, BuildChunkHeaders(offset), chunk)
}

// GetUploadOffset returns the number of bytes that the server has stored.
func (c *Client) GetUploadOffset(uploadID string) int {
	c.server.TB.Helper()
	response := c.SendBytes(http.MethodHead, "/uploads/"+uploadID, Headers{"Tus-Resumable": "1.0.0"}, nil)
	response.RequireStatus(http.StatusOK)
	offset, _ := strconv.Atoi(response.Header.Get("Upload-Offset"))
	return offset
}

// UploadBytes uploads content and returns the upload ID.
func (c *Client) UploadBytes(content []byte) string {
	c.server.TB.Helper()
	uploadID := c.CreateUpload(len(content))
	c.AppendChunk(uploadID, 0, content).RequireStatus(http.StatusNoContent)
	return uploadID
}

// UploadFixture uploads a file of package testmedia and returns the upload ID.
func (c *Client) UploadFixture(name string) string {
	c.server.TB.Helper()
	return c.UploadBytes(testmedia.ReadFile(c.server.TB, name))
}

// PrepareVideo uploads a video and returns the body of POST /videos, with overrides applied.
func (c *Client) PrepareVideo(overrides Object) Object {
	c.server.TB.Helper()
	return Merge(NewVideoUpdate(nil), c.uploadVideoFiles(overrides), Object{"id": uuid.New()}, overrides)
}

// CreateVideo backs up a new video.
func (c *Client) CreateVideo(overrides Object) api.Video {
	c.server.TB.Helper()
	return Decode[api.Video](c.SendJSON(http.MethodPost, "/videos", c.PrepareVideo(overrides)))
}

// PrepareReview uploads a rendition and returns the body of POST /reviews, with overrides applied.
func (c *Client) PrepareReview(coach *Client, overrides Object) Object {
	c.server.TB.Helper()
	body := Object{"id": uuid.New(), "videoId": uuid.New(), "coachId": coach.User.ID, "title": "7 iron"}
	return Merge(body, c.uploadVideoFiles(overrides), overrides)
}

// SubmitReview sends a new review to coach.
func (c *Client) SubmitReview(coach *Client, overrides Object) api.Review {
	c.server.TB.Helper()
	return Decode[api.Review](c.SendJSON(http.MethodPost, "/reviews", c.PrepareReview(coach, overrides)))
}

// CompleteReview sends a completion with a comment, and with overrides applied.
func (c *Client) CompleteReview(id uuid.UUID, overrides Object) Response {
	c.server.TB.Helper()
	body := Merge(Object{"mutationId": uuid.New(), "comment": "Good posture."}, overrides)
	return c.SendJSON(http.MethodPost, "/reviews/"+id.String()+"/complete", body)
}

// CancelReview sends a cancellation.
func (c *Client) CancelReview(id uuid.UUID) Response {
	c.server.TB.Helper()
	return c.SendJSON(http.MethodPost, "/reviews/"+id.String()+"/cancel", nil)
}

// PutAnnotation sends an annotation with one line, and with overrides applied.
func (c *Client) PutAnnotation(id uuid.UUID, overrides Object) Response {
	c.server.TB.Helper()
	return c.SendJSON(http.MethodPut, "/annotations/"+id.String(), NewAnnotationUpdate(overrides))
}

// PrepareImage uploads a screenshot and returns the body of PUT /saved-images/{id}.
func (c *Client) PrepareImage() Object {
	c.server.TB.Helper()
	return NewMutation(Object{"uploadId": c.UploadFixture("screenshot.png"), "frameIndex": 7, "createdAt": time.Now()})
}

// ListChanges returns one page of the feed.
func (c *Client) ListChanges(cursor int64) api.Changes {
	c.server.TB.Helper()
	return Decode[api.Changes](c.Get("/changes?cursor=" + strconv.FormatInt(cursor, 10)))
}

func (c *Client) uploadVideoFiles(overrides Object) Object {
	c.server.TB.Helper()
	uploads := Object{"thumbnailUploadId": c.UploadFixture("thumbnail.jpg")}
	if overrides["uploadId"] == nil {
		uploads["uploadId"] = c.UploadFixture("swing.mp4")
	}
	return uploads
}
