package apitest

import (
	"net/url"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"throughline/server/api"
	"throughline/server/internal/testmedia"
	"throughline/server/internal/testserver"
)

func listLibraryTitles(server *testserver.Server, query string) []string {
	page := decode[api.LibraryVideoPage](server.NewVisitor().Get("/videos" + query))
	return mapItems(page.Items, func(video api.LibraryVideo) string { return video.Title })
}

func TestVisitorPlaysAPublishedVideo(t *testing.T) {
	server := startServer(t)
	id := server.SignUpCoach().CreateVideo(object{"isPublic": true}).ID

	video := decode[api.LibraryVideo](server.NewVisitor().Get("/videos/" + id.String()))

	assert.Equal(t, "Casey", video.Coach.Nickname)
	assert.Equal(t, testmedia.ReadFile(t, "swing.mp4"), server.NewVisitor().Get(video.RemoteURL).Body)
}

func TestLibraryListsOnlyPublishedVideosOfTheCategory(t *testing.T) {
	server := startServer(t)
	coach := server.SignUpCoach()
	coach.CreateVideo(object{"title": "Lag putts", "category": "putting", "isPublic": true})
	coach.CreateVideo(object{"title": "Draft", "category": "putting"})
	coach.CreateVideo(object{"title": "Takeaway", "isPublic": true})

	assert.Equal(t, []string{"Lag putts"}, listLibraryTitles(server, "?category=putting"))
}

func TestWithdrawnVideoLeavesTheLibrary(t *testing.T) {
	server := startServer(t)
	coach := server.SignUpCoach()
	id := coach.CreateVideo(object{"isPublic": true}).ID

	updateVideo(coach, id, object{"isPublic": false}).RequireStatus(200)

	assert.Empty(t, listLibraryTitles(server, ""))
}

func TestLearnerCannotPublish(t *testing.T) {
	learner := startServer(t).SignUpLearner()

	learner.SendJSON("POST", "/videos", learner.PrepareVideo(object{"isPublic": true})).RequireProblem(403, "coach_role_required")
}

func TestCoachCannotPublishInProSwings(t *testing.T) {
	coach := startServer(t).SignUpCoach()

	updateVideo(coach, coach.CreateVideo(nil).ID, object{"isPublic": true, "category": "proSwings"}).RequireProblem(403, "category_reserved")
}

func TestLibraryPagesNewestFirst(t *testing.T) {
	server := startServer(t)
	coach := server.SignUpCoach()
	for index := range 21 {
		coach.CreateVideo(object{"title": strconv.Itoa(index), "isPublic": true})
	}

	first := decode[api.LibraryVideoPage](coach.Get("/videos"))
	second := decode[api.LibraryVideoPage](coach.Get("/videos?page=2"))

	assert.Len(t, first.Items, 20)
	assert.Equal(t, []*int{new(2), nil}, []*int{first.NextPage, second.NextPage})
	assert.Equal(t, []string{"20", "0"}, []string{first.Items[0].Title, second.Items[0].Title})
}

func TestPageOutsideTheLimitIsRefused(t *testing.T) {
	visitor := startServer(t).NewVisitor()

	for _, page := range []string{"0", "501", "first"} {
		visitor.Get("/videos?page="+page).RequireProblem(400, "invalid_request")
	}
}

func TestLibrarySearchMatchesWordPrefixes(t *testing.T) {
	server := startServer(t)
	coach := server.SignUpCoach()
	coach.CreateVideo(object{"title": "Driver/wood, face-on", "isPublic": true})
	coach.CreateVideo(object{"title": "推杆 练习", "isPublic": true})

	for query, expected := range map[string][]string{
		"DRIV":         {"Driver/wood, face-on"},
		"face-on wood": {"Driver/wood, face-on"},
		"推杆":           {"推杆 练习"},
		"driver putt":  {},
		`%' | !a:* \`:  {},
		"&":            {},
	} {
		assert.Equal(t, expected, listLibraryTitles(server, "?query="+url.QueryEscape(query)), query)
	}
}

func TestRepeatedReportIsStoredOnce(t *testing.T) {
	server := startServer(t)
	learner := server.SignUpLearner()
	body := object{"videoId": server.SignUpCoach().CreateVideo(object{"isPublic": true}).ID, "reason": "copyright"}

	counts := sendConcurrently(2, func(int) testserver.Response { return learner.SendJSON("POST", "/reports", body) })

	assert.Equal(t, map[int]int{204: 2}, counts)
	assert.Equal(t, 1, server.CountRows("reports"))
}
