package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// pipeline is the connection of a transaction. Statements whose results are not needed at once,
// such as BEGIN, wait in pending and share a round trip. Statements always run in call order.
type pipeline struct {
	conn    *pgx.Conn
	pending pgx.Batch
}

func (p *pipeline) flush(ctx context.Context) error {
	if p.pending.Len() == 0 {
		return nil
	}
	batch := p.pending
	p.pending = pgx.Batch{}
	return p.conn.SendBatch(ctx, &batch).Close()
}

func (p *pipeline) Exec(ctx context.Context, sql string, args ...any) (pgconn.CommandTag, error) {
	var result pgconn.CommandTag
	p.pending.Queue(sql, args...).Exec(func(tag pgconn.CommandTag) error {
		result = tag
		return nil
	})
	err := p.flush(ctx)
	return result, err
}

func (p *pipeline) Query(ctx context.Context, sql string, args ...any) (pgx.Rows, error) {
	if err := p.flush(ctx); err != nil {
		return nil, err
	}
	return p.conn.Query(ctx, sql, args...)
}

func (p *pipeline) QueryRow(ctx context.Context, sql string, args ...any) pgx.Row {
	return lazyRow(func(destinations ...any) error {
		var scanErr error
		p.pending.Queue(sql, args...).QueryRow(func(row pgx.Row) error {
			// Any error that ends a batch evicts its prepared statements, so an empty result must not.
			if scanErr = row.Scan(destinations...); IsNoRows(scanErr) {
				return nil
			}
			return scanErr
		})
		if err := p.flush(ctx); err != nil {
			return err
		}
		return scanErr
	})
}

func (p *pipeline) commit(ctx context.Context) error {
	tag, err := p.Exec(ctx, "COMMIT")
	if err == nil && tag.String() == "ROLLBACK" {
		return pgx.ErrTxCommitRollback
	}
	return err
}

// rollback ends the transaction unless it has ended. Its error is ignored, because the pool closes
// a connection that is released inside a transaction.
func (p *pipeline) rollback(ctx context.Context) {
	const statusIdle = 'I'
	if p.conn.PgConn().TxStatus() != statusIdle {
		_, _ = p.conn.Exec(ctx, "ROLLBACK")
	}
}

// deferredPipeline is a pipeline whose Exec only queues the statement.
type deferredPipeline struct {
	*pipeline
}

func (p deferredPipeline) Exec(_ context.Context, sql string, args ...any) (pgconn.CommandTag, error) {
	p.pending.Queue(sql, args...)
	return pgconn.CommandTag{}, nil
}

// lazyRow sends its query when it is scanned, because a batch needs the destinations in advance.
type lazyRow func(destinations ...any) error

func (r lazyRow) Scan(destinations ...any) error {
	return r(destinations...)
}
