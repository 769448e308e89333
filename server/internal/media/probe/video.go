package probe

import (
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"math"

	"github.com/abema/go-mp4"
)

const (
	maxDurationSeconds = 24 * 60 * 60
	// Offsets in the payloads of hdlr and stsd (ISO/IEC 14496-12, 8.4.3 and 12.1.3).
	handlerTypeOffset      = 8
	sampleEntryWidthOffset = 40
)

// ReadVideo accepts MP4 and QuickTime, and describes the first video track.
func ReadVideo(file io.ReadSeeker, sizeBytes int64) (Info, error) {
	movie, err := readMovie(file, sizeBytes)
	if err != nil {
		return Info{}, err
	}
	info, err := describeVideoTrack(movie)
	if err != nil {
		return Info{}, newUnsupportedError("the file has no readable video track: %v", err)
	}
	return info, nil
}

func describeVideoTrack(movie *movie) (Info, error) {
	trak, err := findTrack(movie.moov, "vide")
	if err != nil {
		return Info{}, err
	}
	var (
		movieHeader mp4.Mvhd
		trackHeader mp4.Tkhd
		mediaHeader mp4.Mdhd
		editList    mp4.Elst
	)
	if err := errors.Join(
		decodeBox(movie.moov, &movieHeader, "mvhd"),
		decodeBox(trak, &trackHeader, "tkhd"),
		decodeBox(trak, &mediaHeader, "mdia", "mdhd"),
		decodeBox(trak, &editList, "edts", "elst"),
	); err != nil {
		return Info{}, err
	}
	width, height, err := readDisplaySize(trak, &trackHeader)
	if err != nil {
		return Info{}, err
	}
	samples, err := countSamples(movie, trak, trackHeader.TrackID)
	if err != nil {
		return Info{}, err
	}
	if samples.tickCount == 0 || mediaHeader.Timescale == 0 || movieHeader.Timescale == 0 {
		return Info{}, errors.New("the track has no samples or no timescale")
	}

	mediaSeconds := samples.tickCount / float64(mediaHeader.Timescale)
	durationSeconds := mediaSeconds
	// An edit list selects what plays. In a fragmented file it need not cover the fragments.
	if editTicks := sumEditTicks(&editList); editTicks > 0 && len(movie.fragments) == 0 {
		durationSeconds = editTicks / float64(movieHeader.Timescale)
	}
	if durationSeconds > maxDurationSeconds {
		return Info{}, fmt.Errorf("the duration is %.0f s, the limit is %d s", durationSeconds, maxDurationSeconds)
	}
	return Info{
		ContentType: "video/mp4",
		Width:       width,
		Height:      height,
		DurationMs:  int(math.Round(durationSeconds * 1000)),
		Fps:         math.Round(samples.sampleCount/mediaSeconds*1000) / 1000,
	}, nil
}

// findTrack returns the payload of the first trak box with handlerType.
func findTrack(moov []byte, handlerType string) ([]byte, error) {
	traks, err := findPayloads(moov, "trak")
	if err != nil {
		return nil, err
	}
	for _, trak := range traks {
		field, err := readField(trak, handlerTypeOffset, "mdia", "hdlr")
		if err == nil && string(field) == handlerType {
			return trak, nil
		}
	}
	return nil, fmt.Errorf("no track has the handler type %q", handlerType)
}

// readDisplaySize reads the sample entry directly, since its layout is the same for every codec.
func readDisplaySize(trak []byte, trackHeader *mp4.Tkhd) (width, height int, err error) {
	field, err := readField(trak, sampleEntryWidthOffset, "mdia", "minf", "stbl", "stsd")
	if err != nil {
		return 0, 0, err
	}
	width, height = int(binary.BigEndian.Uint16(field)), int(binary.BigEndian.Uint16(field[2:]))
	if width == 0 || height == 0 {
		return 0, 0, fmt.Errorf("the picture is %dx%d", width, height)
	}
	if isQuarterTurn := trackHeader.Matrix[0] == 0 && trackHeader.Matrix[1] != 0; isQuarterTurn {
		return height, width, nil
	}
	return width, height, nil
}

// readField returns the four bytes at offset in the payload of the box at path.
func readField(container []byte, offset int, path ...string) ([]byte, error) {
	payloads, err := findPayloads(container, path...)
	if err != nil {
		return nil, err
	}
	if len(payloads) == 0 || len(payloads[0]) < offset+4 {
		return nil, fmt.Errorf("the box %v is absent or too short", path)
	}
	return payloads[0][offset : offset+4], nil
}

func sumEditTicks(editList *mp4.Elst) (tickCount float64) {
	for index := range editList.Entries {
		tickCount += float64(editList.GetSegmentDuration(index))
	}
	return tickCount
}
