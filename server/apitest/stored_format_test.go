package apitest

import (
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/api"
	"throughline/server/internal/testinfra"
	"throughline/server/internal/testserver"
)

// signInToVersion1 restores a database that schema version 1 wrote, starts
// the current server on it, and signs in as its learner.
func signInToVersion1(t *testing.T) *testserver.Client {
	t.Helper()
	t.Parallel()
	dump, err := os.ReadFile("testdata/schema-version-1.sql")
	require.NoError(t, err)
	databaseURL := testinfra.CreateEmptyDatabase(t)
	_, err = testinfra.OpenDatabase(t, databaseURL).Exec(string(dump))
	require.NoError(t, err)
	return testserver.NewDeployment(t, databaseURL).StartInstance().SignIn("lee@throughline.test")
}

func TestVersion1RecordsAreReadable(t *testing.T) {
	learner := signInToVersion1(t)

	page := learner.ListChanges(0)

	assert.Equal(t, "Lee 高", learner.User.Nickname)
	assert.Equal(t, "Driver, face-on", page.Videos[0].Title)
	assert.Equal(t, "driver", page.Videos[0].Shot.Club)
	assert.Equal(t, api.Point{X: 0.25, Y: 0.5}, page.Annotations[0].Shapes[0].Points[0])
	assert.JSONEq(t, `{"tempo":3}`, string(page.Analyses[0].Document))
	assert.Equal(t, 7, page.SavedImages[0].FrameIndex)
	assert.Equal(t, new(140.5), page.ShotSessions[0].Shots[0].CarryM)
	assert.Equal(t, 120, page.MonitorSettings.AltitudeM)
	assert.Len(t, page.Deletions, 1)
}

func TestVersion1ReviewIsReadable(t *testing.T) {
	review := getReview(signInToVersion1(t), uuid.MustParse("00000000-0000-4000-8000-000000000001"))

	assert.Equal(t, new("Good posture."), review.CoachComment)
	assert.Equal(t, 5, review.CoachAnnotations[0].FrameIndex)
	assert.JSONEq(t, `[{"atMs":0}]`, string(*review.Walkthrough))
}

func TestVersion1RevisionsContinue(t *testing.T) {
	stored := decode[api.Annotation](signInToVersion1(t).PutAnnotation(uuid.New(), nil))

	assert.EqualValues(t, 8, stored.Revision)
}
