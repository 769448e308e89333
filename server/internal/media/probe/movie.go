package probe

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"slices"

	"github.com/abema/go-mp4"

	"throughline/server/api"
	"throughline/server/internal/problem"
)

const (
	maxTopLevelBoxes = 20_000
	maxMetadataBytes = 32 << 20
)

// QuickTime files need not begin with ftyp.
var firstBoxTypes = []string{"ftyp", "moov", "mdat", "wide", "free", "skip"}

// movie holds the metadata boxes of an MP4 or QuickTime file. They are read
// into memory once, because each seek in S3 costs a request.
type movie struct {
	moov         []byte
	fragments    [][]byte
	hasMediaData bool

	metadataBytes int64
}

func readMovie(file io.ReadSeeker, sizeBytes int64) (*movie, error) {
	result := &movie{}
	for offset, boxIndex := int64(0), 0; offset < sizeBytes; boxIndex++ {
		if boxIndex == maxTopLevelBoxes {
			return nil, newUnsupportedError("the file has more than %d top-level boxes", maxTopLevelBoxes)
		}
		box, err := readBoxHeader(file, offset)
		if err != nil {
			return nil, err
		}
		if boxIndex == 0 && (box == nil || !slices.Contains(firstBoxTypes, box.Type.String())) {
			return nil, newUnsupportedError("the file is not MP4 or QuickTime")
		}
		if box == nil || box.Size > uint64(sizeBytes-offset) {
			if box != nil && isMovieBox(box.Type) {
				return nil, newTruncatedError("the %s box at offset %d has %d bytes, but the file ends at %d", box.Type, offset, box.Size, sizeBytes)
			}
			// Some cameras append vendor data that is not a box.
			break
		}
		if err := result.addBox(file, box); err != nil {
			return nil, err
		}
		offset += int64(box.Size)
	}
	if result.moov == nil || !result.hasMediaData {
		return nil, newTruncatedError("the file ends without a moov or mdat box")
	}
	return result, nil
}

// readBoxHeader returns nil if the bytes at offset are not a box header.
func readBoxHeader(file io.ReadSeeker, offset int64) (*mp4.BoxInfo, error) {
	if _, err := file.Seek(offset, io.SeekStart); err != nil {
		return nil, fmt.Errorf("seek to offset %d: %w", offset, err)
	}
	source := &errorRecorder{ReadSeeker: file}
	box, err := mp4.ReadBoxInfo(source)
	if source.readErr != nil {
		return nil, fmt.Errorf("read box header at offset %d: %w", offset, source.readErr)
	}
	if err != nil || box.Size < box.HeaderSize {
		return nil, nil //nolint:nilerr // A malformed header is a property of the file, not a failure.
	}
	return box, nil
}

func (m *movie) addBox(file io.Reader, box *mp4.BoxInfo) error {
	if box.Type == mp4.BoxTypeMdat() {
		m.hasMediaData = true
	}
	if box.Type != mp4.BoxTypeMoov() && box.Type != mp4.BoxTypeMoof() {
		return nil
	}
	payloadBytes := int64(box.Size - box.HeaderSize)
	if m.metadataBytes += payloadBytes; m.metadataBytes > maxMetadataBytes {
		return newUnsupportedError("the file has more than %d bytes of metadata", maxMetadataBytes)
	}
	payload := make([]byte, payloadBytes)
	if _, err := io.ReadFull(file, payload); err != nil {
		return fmt.Errorf("read %s box: %w", box.Type, err)
	}
	if box.Type == mp4.BoxTypeMoof() {
		m.fragments = append(m.fragments, payload)
		m.hasMediaData = false
	} else if m.moov == nil {
		m.moov = payload
	}
	return nil
}

func isMovieBox(boxType mp4.BoxType) bool {
	return boxType == mp4.BoxTypeMoov() || boxType == mp4.BoxTypeMoof() || boxType == mp4.BoxTypeMdat()
}

func newTruncatedError(format string, arguments ...any) error {
	return problem.New(api.ProblemCodeTruncatedMedia, format, arguments...)
}

// errorRecorder separates a storage failure, which a retry can cure, from malformed content.
type errorRecorder struct {
	io.ReadSeeker
	readErr error
}

func (r *errorRecorder) Read(buffer []byte) (int, error) {
	byteCount, err := r.ReadSeeker.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		r.readErr = err
	}
	return byteCount, err
}

// findPayloads returns the payload of each box at path, a list of box types, below container.
func findPayloads(container []byte, path ...string) ([][]byte, error) {
	boxPath := make(mp4.BoxPath, len(path))
	for index, name := range path {
		boxPath[index] = mp4.StrToBoxType(name)
	}
	boxes, err := mp4.ExtractBox(bytes.NewReader(container), nil, boxPath)
	if err != nil {
		return nil, err
	}
	payloads := make([][]byte, len(boxes))
	for index, box := range boxes {
		if box.Size < box.HeaderSize || box.Size > uint64(len(container))-box.Offset {
			return nil, fmt.Errorf("the %s box has the invalid size %d", box.Type, box.Size)
		}
		payloads[index] = container[box.Offset+box.HeaderSize : box.Offset+box.Size]
	}
	return payloads, nil
}

// decodeBox fills box from the first box at path, and leaves it unchanged if there is none.
func decodeBox(container []byte, box mp4.IBox, path ...string) error {
	payloads, err := findPayloads(container, path...)
	if err != nil || len(payloads) == 0 {
		return err
	}
	return decodePayload(payloads[0], box)
}

func decodePayload(payload []byte, box mp4.IBox) error {
	_, err := mp4.Unmarshal(bytes.NewReader(payload), uint64(len(payload)), box, mp4.Context{})
	return err
}
