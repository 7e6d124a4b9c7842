package application

import (
	"context"
	"sync"

	"lintel/internal/httpserver"
)

// Serve runs endpoints and the background workers until ctx is done. The workers stop last, so the
// live events of requests in flight still reach the other replicas.
func (app *Application) Serve(ctx context.Context, endpoints ...httpserver.Endpoint) error {
	workerCtx, stopWorkers := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	workers.Go(func() { app.RunWorkers(workerCtx) })

	err := httpserver.Serve(ctx, app.Logger, endpoints...)
	stopWorkers()
	workers.Wait()
	return err
}
