package attendance

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newPositionNorthOfOrigin returns a position distanceM from latitude 0, longitude 0.
func newPositionNorthOfOrigin(distanceM, accuracyM float64) *Position {
	const metersPerDegree = 111_195
	return &Position{Lat: distanceM / metersPerDegree, AccuracyM: accuracyM}
}

func TestLocationStatus(t *testing.T) {
	tests := map[string]struct {
		position *Position
		expected locationStatus
	}{
		"zero coordinates":               {&Position{}, locationInside},
		"within radius plus accuracy":    {newPositionNorthOfOrigin(245, 100), locationInside},
		"within radius, poor accuracy":   {newPositionNorthOfOrigin(140, 2000), locationInside},
		"inside only by a poor accuracy": {newPositionNorthOfOrigin(245, 101), locationUnverified},
		"no fix":                         {nil, locationUnverified},
		"beyond radius plus accuracy":    {newPositionNorthOfOrigin(161, 10), locationOutside},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			actual, err := geofence{radiusM: 150}.checkPosition(test.position)

			require.NoError(t, err)
			assert.Equal(t, test.expected, actual)
		})
	}
}

func TestDistanceAcrossTheAntimeridian(t *testing.T) {
	actual := computeDistanceM(Position{Lng: 179.9995}, Position{Lng: -179.9995})

	assert.InDelta(t, 111.2, actual, 0.1)
}

func TestFixOlderThanAMinuteIsNotUsed(t *testing.T) {
	actual, err := getUsablePosition(&Fix{Age: 61 * time.Second}, MethodQR)

	require.NoError(t, err)
	assert.Nil(t, actual)
}
