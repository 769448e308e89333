package api

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDocumentIsValidOpenAPI(t *testing.T) {
	spec, err := LoadSpec()
	require.NoError(t, err)

	require.NoError(t, spec.Validate(t.Context()))
}
