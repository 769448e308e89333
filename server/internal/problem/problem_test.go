package problem

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/api"
)

func TestEveryCodeInTheContractHasAStatus(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	for _, code := range spec.Components.Schemas["ProblemCode"].Value.Enum {
		assert.Contains(t, statusByCode, api.ProblemCode(code.(string)))
	}
}
