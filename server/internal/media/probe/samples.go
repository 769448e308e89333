package probe

import (
	"encoding/binary"
	"fmt"

	"github.com/abema/go-mp4"
)

const (
	trunSampleDurationPresent = 0x000100
	trunSampleCountOffset     = 4
)

// sampleTotals uses float64, so that a crafted table cannot overflow a sum.
type sampleTotals struct {
	sampleCount float64
	tickCount   float64
}

func (t *sampleTotals) addSamples(sampleCount, ticksPerSample uint32) {
	t.sampleCount += float64(sampleCount)
	t.tickCount += float64(sampleCount) * float64(ticksPerSample)
}

// countSamples sums the track's sample table and its runs in every fragment.
func countSamples(movie *movie, trak []byte, trackID uint32) (totals sampleTotals, err error) {
	var timeToSample mp4.Stts
	if err := decodeBox(trak, &timeToSample, "mdia", "minf", "stbl", "stts"); err != nil {
		return totals, err
	}
	for _, entry := range timeToSample.Entries {
		totals.addSamples(entry.SampleCount, entry.SampleDelta)
	}
	defaultTicks, err := findDefaultSampleTicks(movie.moov, trackID)
	if err != nil {
		return totals, err
	}
	for _, moof := range movie.fragments {
		trafs, err := findPayloads(moof, "traf")
		if err != nil {
			return totals, err
		}
		for _, traf := range trafs {
			if err := totals.addTrackFragment(traf, trackID, defaultTicks); err != nil {
				return totals, err
			}
		}
	}
	return totals, nil
}

func findDefaultSampleTicks(moov []byte, trackID uint32) (uint32, error) {
	payloads, err := findPayloads(moov, "mvex", "trex")
	if err != nil {
		return 0, err
	}
	for _, payload := range payloads {
		var defaults mp4.Trex
		if err := decodePayload(payload, &defaults); err != nil {
			return 0, err
		}
		if defaults.TrackID == trackID {
			return defaults.DefaultSampleDuration, nil
		}
	}
	return 0, nil
}

func (t *sampleTotals) addTrackFragment(traf []byte, trackID, defaultTicks uint32) error {
	var header mp4.Tfhd
	if err := decodeBox(traf, &header, "tfhd"); err != nil || header.TrackID != trackID {
		return err
	}
	if header.CheckFlag(mp4.TfhdDefaultSampleDurationPresent) {
		defaultTicks = header.DefaultSampleDuration
	}
	truns, err := findPayloads(traf, "trun")
	if err != nil {
		return err
	}
	for _, trun := range truns {
		if err := t.addRun(trun, defaultTicks); err != nil {
			return err
		}
	}
	return nil
}

func (t *sampleTotals) addRun(trun []byte, defaultTicks uint32) error {
	if len(trun) < trunSampleCountOffset+4 {
		return fmt.Errorf("a trun box has only %d bytes", len(trun))
	}
	// Entries can be zero bytes long, so decoding them would let a short box allocate gigabytes.
	if binary.BigEndian.Uint32(trun)&trunSampleDurationPresent == 0 {
		t.addSamples(binary.BigEndian.Uint32(trun[trunSampleCountOffset:]), defaultTicks)
		return nil
	}
	var run mp4.Trun
	if err := decodePayload(trun, &run); err != nil {
		return err
	}
	for _, entry := range run.Entries {
		t.addSamples(1, entry.SampleDuration)
	}
	return nil
}
