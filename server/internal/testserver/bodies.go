package testserver

import (
	"maps"
	"time"

	"github.com/google/uuid"
)

// Merge returns the union of objects. A later key replaces an earlier one.
func Merge(objects ...Object) Object {
	merged := Object{}
	for _, object := range objects {
		maps.Copy(merged, object)
	}
	return merged
}

// NewMutation returns fields with a new mutationId and the current updatedAt, unless they set their own.
func NewMutation(fields ...Object) Object {
	return Merge(Object{"mutationId": uuid.New(), "updatedAt": time.Now()}, Merge(fields...))
}

// NewLine returns a valid shape, with overrides applied.
func NewLine(overrides Object) Object {
	points := []Object{{"x": 0.25, "y": 0.5}, {"x": 0.75, "y": 1}}
	return Merge(Object{"id": "line-1", "type": "line", "points": points, "color": "#FF3B3F", "strokeWidth": 3}, overrides)
}

// NewDrawing returns one line on frameIndex.
func NewDrawing(frameIndex int) Object {
	return Object{"frameIndex": frameIndex, "timestampMs": float64(frameIndex) * 12.5, "shapes": []Object{NewLine(nil)}}
}

// NewAnnotationUpdate returns the body of PUT /annotations/{id}, with overrides applied.
func NewAnnotationUpdate(overrides Object) Object {
	return NewMutation(NewDrawing(1), Object{"videoId": uuid.New()}, overrides)
}

// NewVideoUpdate returns the body of PUT /videos/{id}, with overrides applied.
func NewVideoUpdate(overrides Object) Object {
	return NewMutation(Object{"title": "Driver", "category": "swing", "source": "phone", "isPublic": false, "createdAt": time.Now()}, overrides)
}

// NewShot returns a shot with club, a carry of 140.5 m and no other value.
func NewShot(club string) Object {
	return Object{
		"id": uuid.New(), "club": club, "recordedAt": "2026-05-01T10:00:00Z", "carryM": 140.5,
		"totalM": nil, "apexM": nil, "launchAngleDeg": nil, "spinRpm": nil, "ballSpeedMps": nil, "clubSpeedMps": nil,
		"launchDirectionDeg": nil, "spinAxisDeg": nil, "lateralOffsetM": nil,
	}
}

// NewSessionUpdate returns the body of PUT /shot-sessions/{id}.
func NewSessionUpdate(startedAt string, shots ...Object) Object {
	return NewMutation(Object{"startedAt": startedAt, "shots": append([]Object{}, shots...)})
}

// NewSettingsUpdate returns the body of PUT /monitor-settings, with overrides applied.
func NewSettingsUpdate(overrides Object) Object {
	return NewMutation(Object{"altitudeM": 120, "mode": "outdoor", "targetDistanceM": 137.5, "club": "driver"}, overrides)
}
