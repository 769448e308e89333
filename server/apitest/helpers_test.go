package apitest

import (
	"sync"
	"testing"

	"throughline/server/internal/testserver"
)

type (
	object  = testserver.Object
	headers = testserver.Headers
)

// startServer marks the test as parallel and starts a server on a new database.
func startServer(t *testing.T, settings ...string) *testserver.Server {
	t.Helper()
	t.Parallel()
	return testserver.Start(t, settings...)
}

func decode[Body any](response testserver.Response) Body {
	return testserver.Decode[Body](response)
}

// sendConcurrently calls send with each index below requestCount at once, and counts the statuses.
func sendConcurrently(requestCount int, send func(index int) testserver.Response) (countsByStatus map[int]int) {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countsByStatus = map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}

func mapItems[Item, Value any](items []Item, getValue func(Item) Value) []Value {
	values := make([]Value, len(items))
	for index, item := range items {
		values[index] = getValue(item)
	}
	return values
}
