package attendance

import (
	"math"
	"time"

	"lintel/internal/problem"
)

const (
	earthRadiusM = 6_371_000
	// A fix that is inside only thanks to an accuracy worse than this proves nothing.
	maxTrustedAccuracyM = 100
	maxFixAge           = 60 * time.Second
)

// Position is a point with its uncertainty. Its JSON is what is encrypted and stored.
type Position struct {
	Lat       float64 `json:"lat"`
	Lng       float64 `json:"lng"`
	AccuracyM float64 `json:"accuracyM"`
}

// Fix is the position that a phone reports with a punch.
type Fix struct {
	Position
	IsMocked bool
	Age      time.Duration
}

type locationStatus string

const (
	locationInside     locationStatus = "inside"
	locationOutside    locationStatus = "outside"
	locationUnverified locationStatus = "unverified"
)

type geofence struct {
	center     Position
	radiusM    float64
	isRequired bool
}

// getUsablePosition returns the position of fix, or nil when a punch by method may go without one.
func getUsablePosition(fix *Fix, method Method) (*Position, error) {
	if fix != nil && fix.IsMocked {
		return nil, problem.New(problem.Invalid, "mockedLocation",
			"Your phone is reporting a simulated location. Turn that off and try again.", "location.mocked=true")
	}
	if fix != nil && fix.Age <= maxFixAge {
		return &fix.Position, nil
	}
	if method == MethodBLE {
		return nil, problem.New(problem.Invalid, "locationRequired",
			"Punching by Bluetooth needs your location. Tap the gate tag or scan its QR code instead.",
			"method=ble requires a location no older than %s", maxFixAge)
	}
	return nil, nil
}

func (g geofence) checkPosition(position *Position) (locationStatus, error) {
	if position == nil {
		return locationUnverified, nil
	}
	distanceM := computeDistanceM(g.center, *position)
	isOutside := distanceM > g.radiusM+position.AccuracyM
	switch {
	case isOutside && g.isRequired:
		return "", problem.New(problem.Invalid, "outsideGeofence", "Outside site area",
			"distanceM=%.0f exceeds radiusM=%.0f plus accuracyM=%.0f", distanceM, g.radiusM, position.AccuracyM)
	case isOutside:
		return locationOutside, nil
	case distanceM > g.radiusM && position.AccuracyM > maxTrustedAccuracyM:
		return locationUnverified, nil
	default:
		return locationInside, nil
	}
}

// computeDistanceM returns the haversine distance between a and b.
func computeDistanceM(a, b Position) float64 {
	const radiansPerDegree = math.Pi / 180
	sinHalfLat := math.Sin((b.Lat - a.Lat) * radiansPerDegree / 2)
	sinHalfLng := math.Sin((b.Lng - a.Lng) * radiansPerDegree / 2)
	haversine := sinHalfLat*sinHalfLat +
		math.Cos(a.Lat*radiansPerDegree)*math.Cos(b.Lat*radiansPerDegree)*sinHalfLng*sinHalfLng
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}
