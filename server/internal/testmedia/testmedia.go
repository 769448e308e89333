// Package testmedia holds small media files for tests. generate.sh makes them.
package testmedia

import (
	"embed"
	"testing"

	"github.com/stretchr/testify/require"
)

//go:embed testdata
var files embed.FS

// ReadFile returns the content of the fixture called name.
func ReadFile(tb testing.TB, name string) []byte {
	tb.Helper()
	content, err := files.ReadFile("testdata/" + name)
	require.NoError(tb, err)
	return content
}
