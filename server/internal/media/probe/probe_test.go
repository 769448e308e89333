package probe

import (
	"bytes"
	"errors"
	"io"
	"runtime/metrics"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"throughline/server/api"
	"throughline/server/internal/problem"
	"throughline/server/internal/testmedia"
)

func probeBytes(probeContent Func, content []byte) (Info, error) {
	return probeContent(bytes.NewReader(content), int64(len(content)))
}

func getRefusalCode(t *testing.T, probeContent Func, content []byte) api.ProblemCode {
	t.Helper()
	_, err := probeBytes(probeContent, content)
	var refusal *problem.Error
	require.ErrorAs(t, err, &refusal)
	return refusal.Code
}

// The expected values are FFprobe's, with the rotation applied.
var expectedVideos = map[string]Info{
	"swing.mp4":               {Width: 320, Height: 240, DurationMs: 2000, Fps: 30},
	"moov-at-end.mov":         {Width: 320, Height: 240, DurationMs: 1000, Fps: 240},
	"hevc.mp4":                {Width: 320, Height: 240, DurationMs: 2000, Fps: 30},
	"rotated.mp4":             {Width: 240, Height: 320, DurationMs: 2000, Fps: 30},
	"edit-list.mp4":           {Width: 320, Height: 240, DurationMs: 1500, Fps: 30},
	"fragmented.mp4":          {Width: 320, Height: 240, DurationMs: 2000, Fps: 30},
	"variable-frame-rate.mp4": {Width: 320, Height: 240, DurationMs: 2000, Fps: 22.5},
}

func TestVideoMatchesFFprobe(t *testing.T) {
	for name, expected := range expectedVideos {
		t.Run(name, func(t *testing.T) {
			expected.ContentType = "video/mp4"

			info, err := probeBytes(ReadVideo, testmedia.ReadFile(t, name))

			require.NoError(t, err)
			assert.Equal(t, expected, info)
		})
	}
}

func TestVideoThatIsCutAtAnyByteIsTruncated(t *testing.T) {
	for _, name := range []string{"swing.mp4", "moov-at-end.mov"} {
		content := testmedia.ReadFile(t, name)

		for length := 8; length < len(content); length++ {
			require.EqualValues(t, "truncated_media", getRefusalCode(t, ReadVideo, content[:length]), "%s cut at %d", name, length)
		}
	}
}

func TestFragmentWithoutItsMediaDataIsTruncated(t *testing.T) {
	content := testmedia.ReadFile(t, "fragmented.mp4")
	lastMediaDataOffset := bytes.LastIndex(content, []byte("mdat")) - 4

	assert.EqualValues(t, "truncated_media", getRefusalCode(t, ReadVideo, content[:lastMediaDataOffset]))
}

func TestVendorDataAfterTheLastBoxIsIgnored(t *testing.T) {
	info, err := probeBytes(ReadVideo, slices.Concat(testmedia.ReadFile(t, "swing.mp4"), []byte("trailing vendor data")))

	require.NoError(t, err)
	assert.Equal(t, 2000, info.DurationMs)
}

func TestImagesAndAudioGetTheirContentType(t *testing.T) {
	for name, testCase := range map[string]struct {
		probeContent Func
		expected     string
	}{
		"thumbnail.jpg":  {ReadImage, "image/jpeg"},
		"screenshot.png": {ReadImage, "image/png"},
		"voice.m4a":      {ReadAudio, "audio/mp4"},
		"voice.webm":     {ReadAudio, "audio/webm"},
	} {
		info, err := probeBytes(testCase.probeContent, testmedia.ReadFile(t, name))

		require.NoError(t, err)
		assert.Equal(t, testCase.expected, info.ContentType)
	}
}

func TestFileOfAnotherKindIsUnsupported(t *testing.T) {
	for name, probeContent := range map[string]Func{"voice.m4a": ReadVideo, "thumbnail.jpg": ReadVideo, "hevc.mp4": ReadImage, "swing.mp4": ReadAudio} {
		assert.EqualValues(t, "unsupported_media", getRefusalCode(t, probeContent, testmedia.ReadFile(t, name)), name)
	}
}

var errStorage = errors.New("storage is unreachable")

type failingFile struct{ io.Seeker }

func (failingFile) Read([]byte) (int, error) { return 0, errStorage }

func TestStorageFailureIsNotBlamedOnTheFile(t *testing.T) {
	for _, probeContent := range []Func{ReadVideo, ReadImage, ReadAudio} {
		_, err := probeContent(failingFile{bytes.NewReader(make([]byte, 100))}, 100)

		assert.ErrorIs(t, err, errStorage)
	}
}

func TestCorruptCountOrSizeDoesNotCauseALargeAllocation(t *testing.T) {
	const limitBytes = 8 << 20
	for _, name := range []string{"edit-list.mp4", "fragmented.mp4", "variable-frame-rate.mp4"} {
		original := testmedia.ReadFile(t, name)
		for offset := range len(original) - 4 {
			content := slices.Clone(original)
			copy(content[offset:], []byte{0x7f, 0xff, 0xff, 0xff})
			bytesBefore := getAllocatedBytes()

			_, _ = probeBytes(ReadVideo, content)

			require.Less(t, getAllocatedBytes()-bytesBefore, uint64(limitBytes), "%s corrupted at %d", name, offset)
		}
	}
}

func getAllocatedBytes() uint64 {
	samples := []metrics.Sample{{Name: "/gc/heap/allocs:bytes"}}
	metrics.Read(samples)
	return samples[0].Value.Uint64()
}

func FuzzReadVideo(f *testing.F) {
	for name := range expectedVideos {
		f.Add(testmedia.ReadFile(f, name))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		info, err := probeBytes(ReadVideo, content)
		if err != nil {
			var refusal *problem.Error
			require.ErrorAs(t, err, &refusal)
			return
		}
		require.Positive(t, info.Width*info.Height)
		require.GreaterOrEqual(t, info.DurationMs, 0)
	})
}
