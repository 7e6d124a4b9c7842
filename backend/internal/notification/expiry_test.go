package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestOnlyNotificationsOlderThan90DaysAreDeleted(t *testing.T) {
	f := newFixture(t)
	f.sendNotification("Expired")
	f.server.Clock.Advance(time.Minute)
	f.sendNotification("Kept")
	f.server.Clock.Advance(90 * 24 * time.Hour)

	f.server.RunJobs()

	inbox := f.server.SignIn(f.Admin.Email).ListNotifications()
	require.Len(t, inbox, 1)
	assert.Equal(t, "Kept", inbox[0].Title)
}
