package servertest

import (
	"fmt"

	"github.com/google/uuid"

	"lintel/internal/httpapi/generated"
)

// BuildVehicleEntry returns a valid POST /vehicles body for a new, unknown plate at o.Gate.
func (o *Organization) BuildVehicleEntry() generated.VehicleLogCreate {
	return generated.VehicleLogCreate{
		ID:        uuid.New(),
		Plate:     fmt.Sprintf("KA 05 MX %04d", fixtureCounter.Add(1)),
		Type:      generated.VehicleTypeTruck,
		Driver:    "Imran Shah",
		Direction: generated.DirectionIn,
		GateID:    o.Gate.ID,
	}
}

// LogVehicle sends request and returns the log.
func (c *Client) LogVehicle(request generated.VehicleLogCreate) generated.VehicleLog {
	c.server.t.Helper()
	return Decode[generated.VehicleLog](c.Post("/vehicles", request))
}
