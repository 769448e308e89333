package apitest

import (
	"flag"
	"maps"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"throughline/server/api"
	"throughline/server/internal/testserver"
)

// TestMain makes the property test reproducible. Flags on the command line override these values.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "30", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			panic(err)
		}
	}
	os.Exit(m.Run())
}

// replica is a device's copy of an account's annotations, kept current through the feed alone.
type replica struct {
	cursor           int64
	frameIndexesByID map[uuid.UUID]int
}

func newReplica() *replica {
	return &replica{frameIndexesByID: map[uuid.UUID]int{}}
}

func (r *replica) pullChanges(client *testserver.Client) {
	for hasMore := true; hasMore; {
		page := client.ListChanges(r.cursor)
		for _, annotation := range page.Annotations {
			r.frameIndexesByID[annotation.ID] = annotation.FrameIndex
		}
		for _, deletion := range page.Deletions {
			delete(r.frameIndexesByID, deletion.ID)
		}
		r.cursor, hasMore = page.Cursor, page.HasMore
	}
}

func TestFeedRestoresEveryKindOfRecord(t *testing.T) {
	server := startServer(t)
	scene := createScene(server)

	page := server.SignIn(scene.owner.User.Email).ListChanges(0)

	assert.Equal(t, privateText, page.Videos[0].Title)
	assert.Equal(t, privateText, page.Annotations[0].Shapes[0].ID)
	assert.Equal(t, privateText, page.ShotSessions[0].Shots[0].Club)
	assert.Equal(t, privateText, page.MonitorSettings.Club)
	assert.Equal(t, scene.video.ID, page.Analyses[0].VideoID)
	assert.Equal(t, scene.recordID, page.SavedImages[0].ID)
}

func TestFeedOmitsChangesUpToTheCursor(t *testing.T) {
	learner, newID := startServer(t).SignUpLearner(), uuid.New()
	learner.PutAnnotation(uuid.New(), nil).RequireStatus(200)
	cursor := learner.ListChanges(0).Cursor
	learner.PutAnnotation(newID, nil).RequireStatus(200)

	page := learner.ListChanges(cursor)

	assert.Equal(t, []uuid.UUID{newID}, mapItems(page.Annotations, func(item api.Annotation) uuid.UUID { return item.ID }))
}

func TestFeedSplitsPagesBySize(t *testing.T) {
	learner := startServer(t).SignUpLearner()
	putAnalysis(learner, uuid.New(), 600_000).RequireStatus(200)
	putAnalysis(learner, uuid.New(), 600_000).RequireStatus(200)

	first := learner.ListChanges(0)
	second := learner.ListChanges(first.Cursor)

	assert.Equal(t, []int{1, 1}, []int{len(first.Analyses), len(second.Analyses)})
	assert.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
}

func TestFeedSplitsPagesByCount(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	server.ExecuteSQL(`INSERT INTO sync_records
		SELECT ?, 'annotation', gen_random_uuid(), revision, now(), 0, true FROM generate_series(1, 501) AS revision`, learner.User.ID)

	first := learner.ListChanges(0)

	assert.Len(t, first.Deletions, 500)
	assert.True(t, first.HasMore)
	assert.Len(t, learner.ListChanges(first.Cursor).Deletions, 1)
}

func TestFeedSkipsNoConcurrentlyCommittedWrite(t *testing.T) {
	const writeCount = 60
	server := startServer(t)
	learner, device := server.SignUpLearner(), newReplica()
	reader := learner.UseServer(server.StartInstance())
	// A random delay before each commit would reorder commits if revisions were not serialised.
	server.ExecuteSQL(`CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql
		AS 'BEGIN PERFORM pg_sleep(random() * 0.02); RETURN NEW; END'`)
	server.ExecuteSQL("CREATE TRIGGER delay_commit AFTER INSERT ON annotations FOR EACH ROW EXECUTE FUNCTION delay_commit()")
	results := make(chan map[int]int, 1)

	go func() {
		results <- sendConcurrently(writeCount, func(int) testserver.Response { return learner.PutAnnotation(uuid.New(), nil) })
	}()
	for len(results) == 0 {
		device.pullChanges(reader)
	}
	device.pullChanges(reader)

	require.Equal(t, map[int]int{200: writeCount}, <-results)
	assert.Len(t, device.frameIndexesByID, writeCount)
}

type modelWrite struct {
	id, mutationID uuid.UUID
	frameIndex     int
	updatedAt      time.Time
}

// syncModel states the sync rules for one account.
type syncModel struct {
	winnersByID map[uuid.UUID]modelWrite
	deletedIDs  map[uuid.UUID]bool
	sentWrites  []modelWrite
}

func (m *syncModel) sendWrite(t *rapid.T, client *testserver.Client, write modelWrite) {
	response := client.PutAnnotation(write.id, object{"mutationId": write.mutationID, "frameIndex": write.frameIndex, "updatedAt": write.updatedAt})
	if m.deletedIDs[write.id] {
		require.Equal(t, 410, response.Status)
		return
	}
	if !slices.Contains(m.sentWrites, write) && !write.updatedAt.Before(m.winnersByID[write.id].updatedAt) {
		m.winnersByID[write.id] = write
	}
	m.sentWrites = append(m.sentWrites, write)
	require.Equal(t, m.winnersByID[write.id].mutationID, decode[api.Annotation](response).MutationID)
}

func TestReplicaMatchesTheModelAfterRandomWritesRetriesAndDeletions(t *testing.T) {
	server := startServer(t)

	rapid.Check(t, func(t *rapid.T) {
		learner, device := server.SignUpLearner(), newReplica()
		model := &syncModel{winnersByID: map[uuid.UUID]modelWrite{}, deletedIDs: map[uuid.UUID]bool{}}
		ids := rapid.SampledFrom([]uuid.UUID{{1}, {2}, {3}, {4}, {5}, {6}, {7}, {8}})
		t.Repeat(map[string]func(*rapid.T){
			"write": func(t *rapid.T) {
				updatedAt := time.Date(2026, 1, 1, rapid.IntRange(0, 3).Draw(t, "hour"), 0, 0, 0, time.UTC)
				model.sendWrite(t, learner, modelWrite{ids.Draw(t, "id"), uuid.New(), len(model.sentWrites), updatedAt})
			},
			"retry": func(t *rapid.T) {
				if len(model.sentWrites) == 0 {
					t.Skip("no write to retry")
				}
				model.sendWrite(t, learner, rapid.SampledFrom(model.sentWrites).Draw(t, "write"))
			},
			"delete": func(t *rapid.T) {
				id := ids.Draw(t, "id")
				require.Equal(t, 204, learner.Delete("/annotations/"+id.String()).Status)
				model.deletedIDs[id] = true
				delete(model.winnersByID, id)
			},
			"pull": func(t *rapid.T) {
				device.pullChanges(learner)
				require.True(t, maps.EqualFunc(model.winnersByID, device.frameIndexesByID,
					func(winner modelWrite, frameIndex int) bool { return winner.frameIndex == frameIndex }))
			},
		})
	})
}
