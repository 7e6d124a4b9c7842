package attendance_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/internal/httpapi/generated"
	"lintel/internal/identity"
	"lintel/internal/servertest"
)

func generatePunches(f fixture, random *rand.Rand) []generated.QueuedPunchInput {
	at := f.Clock.Now().Add(-72 * time.Hour)
	punches := make([]generated.QueuedPunchInput, 12)
	for index := range punches {
		offset := time.Duration(random.Int64N(int64(72 * time.Hour)))
		punches[index] = f.queuePunch([]generated.Direction{in, out}[random.IntN(2)], at.Add(offset))
	}
	return punches
}

func listAnonymousDays(user *servertest.User) []generated.AttendanceDay {
	days := servertest.Decode[generated.AttendanceDayList](user.Get("/attendance")).Items
	for index := range days {
		days[index].UserID = uuid.Nil
	}
	return days
}

// The properties in window_property_test.go cover many more cases in memory. This one adds the
// database, batching and repetition.
func TestDaysDoNotDependOnBatchingOrRepetition(t *testing.T) {
	f := newFixture(t)
	for seed := range uint64(8) {
		random := rand.New(rand.NewPCG(seed, 0))
		punches := generatePunches(f, random)
		orderedUser, shuffledUser := f.org.AddUser(identity.RoleEmployee), f.org.AddUser(identity.RoleEmployee)
		orderedUser.SyncPunches(punches...)

		for index := range punches {
			punches[index].ID = uuid.New()
		}
		deliveries := slices.Repeat(punches, 2)
		random.Shuffle(len(deliveries), func(a, b int) { deliveries[a], deliveries[b] = deliveries[b], deliveries[a] })
		for batch := range slices.Chunk(deliveries, 1+random.IntN(6)) {
			shuffledUser.SyncPunches(batch...)
			if random.IntN(3) == 0 {
				f.RunJobs()
			}
		}

		assert.Equal(t, listAnonymousDays(orderedUser), listAnonymousDays(shuffledUser), "seed=%d", seed)
	}
	assert.Empty(t, f.listMismatches())
}
