package apitest

import (
	"maps"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

// statuses lists the expected status for a visitor, another learner, another
// coach, the addressed coach and the owner, who send the request in that order.
type statuses [5]int

type sendFunc func(server *testserver.Server, s *scene, caller *testserver.Client) testserver.Response

type accessRule struct {
	expected statuses
	send     sendFunc
}

var (
	everyone     = statuses{200, 200, 200, 200, 200}
	everyone204  = statuses{204, 204, 204, 204, 204}
	signedIn     = statuses{401, 200, 200, 200, 200}
	signedIn204  = statuses{401, 204, 204, 204, 204}
	ownerOnly    = statuses{401, 404, 404, 404, 200}
	ownerOnly204 = statuses{401, 404, 404, 404, 204}
	participants = statuses{401, 404, 404, 200, 200}
)

// accessRules has one row for each route. Where another user may write a
// synced record with the owner's ID, the write creates that user's own record.
var accessRules = map[string]accessRule{
	"GET /healthz":               {everyone204, sendRequest("GET /healthz", nil)},
	"GET /readyz":                {everyone204, sendRequest("GET /readyz", nil)},
	"POST /auth/code":            {everyone204, sendRequest("POST /auth/code", object{"email": email})},
	"POST /auth/verify":          {statuses{400, 400, 400, 400, 400}, sendRequest("POST /auth/verify", object{"email": email, "code": "123456"})},
	"POST /auth/refresh":         {statuses{401, 401, 401, 401, 401}, sendRequest("POST /auth/refresh", object{"refreshToken": "unknown"})},
	"POST /auth/sign-out":        {everyone204, sendRequest("POST /auth/sign-out", object{"refreshToken": "unknown"})},
	"GET /me":                    {signedIn, sendRequest("GET /me", nil)},
	"PATCH /me":                  {signedIn, sendRequest("PATCH /me", object{"yearsPlaying": 3})},
	"DELETE /me":                 {signedIn204, sendRequest("DELETE /me", nil)},
	"PUT /me/avatar":             {statuses{401, 422, 422, 422, 200}, sendOwnersUpload("PUT /me/avatar", nil)},
	"DELETE /me/avatar":          {signedIn, sendRequest("DELETE /me/avatar", nil)},
	"GET /me/videos":             {signedIn, sendRequest("GET /me/videos", nil)},
	"GET /me/videos/{id}":        {ownerOnly, sendRequest("GET /me/videos/VIDEO", nil)},
	"GET /changes":               {signedIn, sendRequest("GET /changes", nil)},
	"GET /videos":                {everyone, sendRequest("GET /videos", nil)},
	"POST /videos":               {statuses{401, 422, 422, 422, 200}, registerOwnersVideoUpload},
	"GET /videos/{id}":           {statuses{404, 404, 404, 404, 404}, sendRequest("GET /videos/VIDEO", nil)},
	"PUT /videos/{id}":           {ownerOnly, sendRequest("PUT /videos/VIDEO", testserver.NewVideoUpdate(lateEdit))},
	"DELETE /videos/{id}":        {statuses{401, 403, 403, 403, 204}, sendRequest("DELETE /videos/VIDEO", nil)},
	"PUT /video-analyses/{id}":   {signedIn, sendRequest("PUT /video-analyses/VIDEO", testserver.NewMutation(object{"document": object{}}, lateEdit))},
	"GET /annotations":           {signedIn, sendRequest("GET /annotations?videoId=VIDEO", nil)},
	"PUT /annotations/{id}":      {signedIn, sendRequest("PUT /annotations/RECORD", testserver.NewAnnotationUpdate(lateEdit))},
	"DELETE /annotations/{id}":   {signedIn204, sendRequest("DELETE /annotations/RECORD", nil)},
	"GET /saved-images":          {signedIn, sendRequest("GET /saved-images", nil)},
	"GET /saved-images/{id}":     {ownerOnly, sendRequest("GET /saved-images/RECORD", nil)},
	"PUT /saved-images/{id}":     {statuses{401, 422, 422, 422, 200}, sendOwnersUpload("PUT /saved-images/RECORD", imageFields)},
	"DELETE /saved-images/{id}":  {signedIn204, sendRequest("DELETE /saved-images/RECORD", nil)},
	"GET /shot-sessions":         {signedIn, sendRequest("GET /shot-sessions", nil)},
	"PUT /shot-sessions/{id}":    {signedIn, sendRequest("PUT /shot-sessions/RECORD", testserver.Merge(testserver.NewSessionUpdate("2026-06-01T10:00:00Z"), lateEdit))},
	"DELETE /shot-sessions/{id}": {signedIn204, sendRequest("DELETE /shot-sessions/RECORD", nil)},
	"GET /monitor-settings":      {ownerOnly, sendRequest("GET /monitor-settings", nil)},
	"PUT /monitor-settings":      {signedIn, sendRequest("PUT /monitor-settings", testserver.NewSettingsUpdate(lateEdit))},
	"GET /reviews":               {signedIn, sendRequest("GET /reviews?learnerId=OWNER", nil)},
	"POST /reviews":              {statuses{401, 403, 403, 403, 200}, submitOwnersVideo},
	"GET /reviews/{id}":          {statuses{404, 404, 404, 200, 200}, sendRequest("GET /reviews/REVIEW", nil)},
	"PATCH /reviews/{id}":        {statuses{401, 404, 404, 403, 200}, sendRequest("PATCH /reviews/REVIEW", object{"isPublic": false})},
	"POST /reviews/{id}/cancel":  {participants, sendRequest("POST /reviews/REVIEW/cancel", nil)},
	"POST /reviews/{id}/complete": {
		statuses{401, 404, 404, 200, 403}, sendRequest("POST /reviews/REVIEW/complete", testserver.NewMutation(object{"comment": "Good."})),
	},
	"GET /coaches":               {everyone, sendRequest("GET /coaches", nil)},
	"GET /coaches/{id}":          {everyone, sendRequest("GET /coaches/COACH", nil)},
	"GET /coach-links":           {signedIn, sendRequest("GET /coach-links", nil)},
	"POST /coach-links":          {statuses{401, 200, 403, 403, 200}, requestScenesCoach},
	"PATCH /coach-links/{id}":    {participants, sendRequest("PATCH /coach-links/LINK", object{"state": "removed"})},
	"POST /reports":              {statuses{401, 404, 404, 404, 404}, reportOwnersVideo},
	"POST /uploads":              {statuses{401, 201, 201, 201, 201}, sendTusRequest("POST /uploads")},
	"HEAD /uploads/{uploadId}":   {ownerOnly, sendTusRequest("HEAD /uploads/UPLOAD")},
	"PATCH /uploads/{uploadId}":  {ownerOnly204, sendTusRequest("PATCH /uploads/UPLOAD")},
	"DELETE /uploads/{uploadId}": {ownerOnly204, sendTusRequest("DELETE /uploads/UPLOAD")},
	"GET /media/{id}":            {statuses{403, 403, 403, 403, 403}, getMediaWithoutSignature},
	"GET /ws":                    {statuses{401, 101, 101, 101, 101}, dialSocket},
}

var (
	// The server caps this at its own clock, so it is later than the scene's records.
	lateEdit    = object{"updatedAt": "2999-01-01T00:00:00Z"}
	imageFields = testserver.NewMutation(object{"frameIndex": 9, "createdAt": "2026-06-01T10:00:00Z"}, lateEdit)
)

func TestEveryRouteHasAnAccessRule(t *testing.T) {
	var routes []string
	for _, route := range startServer(t).App.Router.(*gin.Engine).Routes() {
		routes = append(routes, route.Method+" "+regexp.MustCompile(`:(\w+)`).ReplaceAllString(route.Path, "{$1}"))
	}

	assert.ElementsMatch(t, routes, slices.Collect(maps.Keys(accessRules)))
}

func TestEveryOperationInTheContractHasAnAccessRule(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)
	var operations []string
	for path, pathItem := range spec.Paths.Map() {
		for method := range pathItem.Operations() {
			operations = append(operations, method+" "+path)
		}
	}

	assert.ElementsMatch(t, operations, slices.Collect(maps.Keys(accessRules)))
}

func TestAccessRules(t *testing.T) {
	t.Parallel()
	for route, rule := range accessRules {
		t.Run(route, func(t *testing.T) {
			server := startServer(t)
			scene := createScene(server)
			stateBefore := scene.readOwnersState()
			var actual statuses

			for index, outsider := range []*testserver.Client{server.NewVisitor(), server.SignUpLearner(), server.SignUpCoach()} {
				response := rule.send(server, scene, outsider)
				actual[index] = response.Status
				assert.NotContains(t, string(response.Body), privateText, "outsider %d read private text", index)
				assert.NotContains(t, string(response.Body), scene.owner.User.ID.String(), "outsider %d read the owner's record", index)
			}
			assert.Equal(t, stateBefore, scene.readOwnersState(), "an outsider changed the owner's data")
			actual[3] = rule.send(server, scene, scene.coach).Status
			actual[4] = rule.send(server, scene, scene.owner).Status

			assert.Equal(t, rule.expected, actual)
		})
	}
}

// readOwnersState omits URL signatures, which change with time.
func (s *scene) readOwnersState() string {
	state := slices.Concat(s.owner.Get("/changes").Body, s.owner.Get("/reviews").Body, s.owner.Get("/coach-links").Body)
	return regexp.MustCompile(`\?expires=[^"]*`).ReplaceAllString(string(state), "")
}

// expandRequest splits "METHOD /path" and replaces its upper-case placeholders with the scene's IDs.
func (s *scene) expandRequest(request string) (method, path string) {
	method, path, _ = strings.Cut(request, " ")
	return method, strings.NewReplacer(
		"VIDEO", s.video.ID.String(), "REVIEW", s.review.ID.String(), "LINK", s.link.ID.String(), "RECORD", s.recordID.String(),
		"OWNER", s.owner.User.ID.String(), "COACH", s.coach.User.ID.String(), "UPLOAD", s.uploadID,
	).Replace(path)
}

func sendRequest(request string, body any) sendFunc {
	return func(_ *testserver.Server, s *scene, caller *testserver.Client) testserver.Response {
		method, path := s.expandRequest(request)
		return caller.SendJSON(method, path, body)
	}
}

func sendOwnersUpload(request string, fields object) sendFunc {
	return func(server *testserver.Server, s *scene, caller *testserver.Client) testserver.Response {
		body := testserver.Merge(fields, object{"uploadId": s.owner.UploadFixture("screenshot.png")})
		return sendRequest(request, body)(server, s, caller)
	}
}

func sendTusRequest(request string) sendFunc {
	return func(_ *testserver.Server, s *scene, caller *testserver.Client) testserver.Response {
		method, path := s.expandRequest(request)
		tusHeaders := testserver.BuildChunkHeaders(0)
		if method == "POST" {
			tusHeaders["Upload-Length"] = "10"
		}
		return caller.SendBytes(method, path, tusHeaders, nil)
	}
}

func registerOwnersVideoUpload(_ *testserver.Server, s *scene, caller *testserver.Client) testserver.Response {
	return caller.SendJSON("POST", "/videos", s.owner.PrepareVideo(nil))
}

func submitOwnersVideo(_ *testserver.Server, s *scene, caller *testserver.Client) testserver.Response {
	return caller.SendJSON("POST", "/reviews", s.owner.PrepareReview(s.coach, object{"videoId": s.video.ID}))
}

func requestScenesCoach(_ *testserver.Server, s *scene, caller *testserver.Client) testserver.Response {
	return caller.SendJSON("POST", "/coach-links", object{"coachId": s.coach.User.ID})
}

func reportOwnersVideo(_ *testserver.Server, s *scene, caller *testserver.Client) testserver.Response {
	return caller.SendJSON("POST", "/reports", object{"videoId": s.video.ID, "reason": "spam"})
}

func getMediaWithoutSignature(_ *testserver.Server, s *scene, caller *testserver.Client) testserver.Response {
	unsignedURL, _, _ := strings.Cut(s.video.RemoteURL, "?")
	return caller.Get(unsignedURL)
}

func dialSocket(_ *testserver.Server, _ *scene, caller *testserver.Client) testserver.Response {
	_, status := caller.DialSocket()
	return testserver.Response{Status: status}
}
