-- name: ListUncorrectedEvents :many
-- The automatic outs and the outs without an in, on dates for which no correction followed.
SELECT events.* FROM access_events AS events
WHERE events.organization_id = @organization_id AND events.user_id = @user_id AND events.at >= @since
    AND (events.outcome = 'missingIn' OR (events.outcome = 'counted' AND events.source = 'auto'))
    AND events.review_status IS DISTINCT FROM 'rejected'
    AND NOT EXISTS (
        SELECT FROM attendance_requests AS requests
        WHERE requests.user_id = events.user_id AND requests.date = events.work_date
            AND requests.status <> 'cancelled'
            AND (requests.kind = 'correction' OR (requests.kind = 'supervisorMark' AND events.outcome = 'missingIn'))
    )
    -- The lone out of a night shift has the date after that of its correction.
    AND NOT EXISTS (
        SELECT FROM attendance_requests AS requests
        WHERE events.outcome = 'missingIn' AND requests.user_id = events.user_id AND requests.date = events.work_date - 1
            AND requests.status <> 'cancelled' AND requests.out_at > events.at - interval '1 hour'
    )
ORDER BY events.at DESC;

-- name: CountDaysByDate :many
SELECT date, count(*)::int AS day_count
FROM attendance_days
WHERE organization_id = @organization_id AND date BETWEEN @from_date AND @to_date
    AND (sqlc.narg(site_id)::uuid IS NULL OR site_id = sqlc.narg(site_id))
GROUP BY date;

-- name: CountArrivalsByQuarterHour :many
-- Every time zone's offset is a multiple of 15 minutes, so no bin spans two local hours.
SELECT date_bin('15 minutes', first_in, 'epoch'::timestamptz)::timestamptz AS start_at, count(*)::int AS arrival_count
FROM attendance_days
WHERE organization_id = @organization_id AND date = @date AND first_in <= @now::timestamptz
    AND (sqlc.narg(site_id)::uuid IS NULL OR site_id = sqlc.narg(site_id))
GROUP BY 1;

-- name: CountVisitorsInside :one
SELECT count(*)::int FROM visitors
WHERE organization_id = @organization_id AND status = 'checkedIn'
    AND (
        @is_admin::boolean OR host_id = ANY (@user_ids::uuid[]) OR created_by = @user_id
        OR site_id = ANY (@site_ids::uuid[])
    )
    AND (sqlc.narg(site_id)::uuid IS NULL OR site_id = sqlc.narg(site_id));

-- name: ListExpectedVisitors :many
SELECT visitors.id, visitors.name, hosts.full_name AS host_name, visitors.window_start, visitors.status
FROM visitors
JOIN users AS hosts ON hosts.id = visitors.host_id
WHERE visitors.organization_id = @organization_id AND visitors.status IN ('pending', 'approved')
    AND visitors.window_end >= @now AND visitors.window_start < @end_of_today
    AND (@is_admin::boolean OR visitors.site_id = ANY (@site_ids::uuid[]))
    AND (sqlc.narg(site_id)::uuid IS NULL OR visitors.site_id = sqlc.narg(site_id))
ORDER BY visitors.window_start, visitors.id
LIMIT @row_limit::int;

-- name: ListHostedOpenVisits :many
SELECT id, name, window_start, status FROM visitors
WHERE organization_id = @organization_id AND host_id = @host_id
    AND status IN ('pending', 'approved') AND window_end >= @now
ORDER BY window_start, id;
