// Package jobs runs the server's periodic work.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"lintel/internal/postgres"
)

const (
	runInterval = time.Minute
	jobTimeout  = 5 * time.Minute
)

// Job is one periodic task. Run must be idempotent.
type Job struct {
	// Name identifies the job in logs and keys its advisory lock.
	Name string
	Run  func(ctx context.Context) error
}

// Runner runs jobs one after the other, so that they hold few database connections.
type Runner struct {
	db     *postgres.DB
	logger *slog.Logger
	jobs   []Job
}

// NewRunner returns a runner of jobs, in the given order.
func NewRunner(db *postgres.DB, logger *slog.Logger, jobs ...Job) *Runner {
	return &Runner{db: db, logger: logger, jobs: jobs}
}

// Run runs the jobs at once and then every minute, until ctx is cancelled.
func (r *Runner) Run(ctx context.Context) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(r.logger.Handler(), slog.LevelError))
	chain := cron.NewChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger))
	entry := chain.Then(cron.FuncJob(func() {
		if err := r.RunOnce(ctx); err != nil && ctx.Err() == nil {
			r.logger.ErrorContext(ctx, "jobs failed", "error", err)
		}
	}))

	scheduler := cron.New(cron.WithLogger(cronLogger))
	scheduler.Schedule(cron.Every(runInterval), entry)
	scheduler.Start()
	entry.Run()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// RunOnce runs each job that no other process is running. A failed job does not stop the next.
func (r *Runner) RunOnce(ctx context.Context) error {
	var failures []error
	for _, job := range r.jobs {
		if err := r.runWithLock(ctx, job); err != nil {
			failures = append(failures, fmt.Errorf("job %s: %w", job.Name, err))
		}
	}
	return errors.Join(failures...)
}

func (r *Runner) runWithLock(ctx context.Context, job Job) error {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()
	// This transaction only holds the lock. The job commits its own.
	return r.db.InTransaction(ctx, func(tx *postgres.Tx) error {
		isLocked, err := tx.TryLockJob(ctx, job.Name)
		if err != nil || !isLocked {
			return err
		}
		return job.Run(ctx)
	})
}
