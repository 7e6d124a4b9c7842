package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/internal/jobs"
	"lintel/internal/postgres/postgrestest"
)

var discardLogger = slog.New(slog.DiscardHandler)

func newCountingJob(name string, runCount *int) jobs.Job {
	return jobs.Job{Name: name, Run: func(context.Context) error {
		*runCount++
		return nil
	}}
}

func TestFailedJobDoesNotStopTheNext(t *testing.T) {
	runCount := 0
	failingJob := jobs.Job{Name: "first", Run: func(context.Context) error { return errors.New("timeout") }}
	runner := jobs.NewRunner(postgrestest.Open(t, time.Now), discardLogger, failingJob, newCountingJob("second", &runCount))

	err := runner.RunOnce(t.Context())

	require.EqualError(t, err, "job first: timeout")
	assert.Equal(t, 1, runCount)
}

func TestJobIsSkippedWhileAnotherRunnerHoldsItsLock(t *testing.T) {
	db := postgrestest.Open(t, time.Now)
	runCount := 0
	secondRunner := jobs.NewRunner(db, discardLogger, newCountingJob("shared", &runCount))
	firstRunner := jobs.NewRunner(db, discardLogger, jobs.Job{Name: "shared", Run: secondRunner.RunOnce})

	require.NoError(t, firstRunner.RunOnce(t.Context()))

	assert.Zero(t, runCount)
}

func TestLockIsReleasedAfterEachRun(t *testing.T) {
	runCount := 0
	runner := jobs.NewRunner(postgrestest.Open(t, time.Now), discardLogger, newCountingJob("repeated", &runCount))

	require.NoError(t, runner.RunOnce(t.Context()))
	require.NoError(t, runner.RunOnce(t.Context()))

	assert.Equal(t, 2, runCount)
}

func TestRunStartsJobsAtOnceAndSurvivesAPanic(t *testing.T) {
	ctx, cancel := context.WithTimeout(t.Context(), 30*time.Second)
	defer cancel()
	panickingJob := jobs.Job{Name: "panicking", Run: func(context.Context) error {
		cancel()
		panic("index out of range")
	}}
	runner := jobs.NewRunner(postgrestest.Open(t, time.Now), discardLogger, panickingJob)

	assert.NotPanics(t, func() { runner.Run(ctx) })

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
