// Package probe identifies uploaded files from their content.
package probe

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"io"
	"net/http"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

const (
	sniffBytes     = 512
	maxImageBytes  = 32 << 20
	maxImagePixels = 64_000_000
	// JPEG metadata segments precede the dimensions.
	maxImageHeaderBytes = 1 << 20
)

// Info describes a file. Fields that do not apply to its kind are zero.
type Info struct {
	ContentType string
	// Width and Height are measured after rotation.
	Width      int
	Height     int
	DurationMs int
	Fps        float64
}

// Func probes a file. It returns a problem if the content is refused, and any other error if reading failed.
type Func func(file io.ReadSeeker, sizeBytes int64) (Info, error)

// ReadImage accepts JPEG and PNG.
func ReadImage(file io.ReadSeeker, sizeBytes int64) (Info, error) {
	if sizeBytes > maxImageBytes {
		return Info{}, problem.New(api.ProblemCodeUploadTooLarge, "the image has %d bytes, the limit is %d", sizeBytes, maxImageBytes)
	}
	header, err := readHeader(file, maxImageHeaderBytes)
	if err != nil {
		return Info{}, err
	}
	imageConfig, format, err := image.DecodeConfig(bytes.NewReader(header))
	if errors.Is(err, io.ErrUnexpectedEOF) {
		return Info{}, problem.New(api.ProblemCodeTruncatedMedia, "the image ends inside its header")
	}
	if err != nil || (format != "jpeg" && format != "png") {
		return Info{}, newUnsupportedError("the file is not a JPEG or PNG image")
	}
	if imageConfig.Width*imageConfig.Height > maxImagePixels {
		return Info{}, newUnsupportedError("the image is %dx%d, the limit is %d pixels", imageConfig.Width, imageConfig.Height, maxImagePixels)
	}
	return Info{ContentType: "image/" + format, Width: imageConfig.Width, Height: imageConfig.Height}, nil
}

var audioTypesBySniffedType = map[string]string{
	"video/webm":      "audio/webm",
	"application/ogg": "audio/ogg",
	"audio/wave":      "audio/wav",
}

// ReadAudio accepts MP4 with an audio track, WebM, Ogg and WAV.
func ReadAudio(file io.ReadSeeker, sizeBytes int64) (Info, error) {
	header, err := readHeader(file, sniffBytes)
	if err != nil {
		return Info{}, err
	}
	if contentType, isKnown := audioTypesBySniffedType[http.DetectContentType(header)]; isKnown {
		return Info{ContentType: contentType}, nil
	}
	movie, err := readMovie(file, sizeBytes)
	if err != nil {
		return Info{}, err
	}
	if _, err := findTrack(movie.moov, "soun"); err != nil {
		return Info{}, newUnsupportedError("the file has no readable audio track: %v", err)
	}
	return Info{ContentType: "audio/mp4"}, nil
}

func readHeader(file io.Reader, limitBytes int64) ([]byte, error) {
	header, err := io.ReadAll(io.LimitReader(file, limitBytes))
	if err != nil {
		return nil, fmt.Errorf("read file header: %w", err)
	}
	return header, nil
}

func newUnsupportedError(format string, arguments ...any) error {
	return problem.New(api.ProblemCodeUnsupportedMedia, format, arguments...)
}
