-- name: CountTeamMembers :one
-- Grouping first computes each person's status once, instead of once per filter.
WITH groups AS (
    SELECT status::text AS status, on_site::boolean AS on_site, on_leave::boolean AS on_leave, count(*) AS size
    FROM list_team_statuses(
        @organization_id::uuid, sqlc.narg(head_id)::uuid, sqlc.narg(site_id)::uuid, @date::date, @today::date, @now::timestamptz
    )
    GROUP BY 1, 2, 3
)
SELECT
    coalesce(sum(size), 0)::int AS all_count,
    coalesce(sum(size) FILTER (WHERE status IN ('present', 'autoOut', 'corrected')), 0)::int AS present_count,
    coalesce(sum(size) FILTER (WHERE on_site), 0)::int AS on_site_count,
    coalesce(sum(size) FILTER (WHERE on_leave), 0)::int AS leave_count,
    coalesce(sum(size) FILTER (WHERE status = 'notIn'), 0)::int AS not_in_count,
    coalesce(sum(size) FILTER (WHERE status = 'absent'), 0)::int AS absent_count,
    coalesce(sum(size) FILTER (WHERE status = 'autoOut'), 0)::int AS auto_out_count,
    coalesce(sum(size) FILTER (WHERE status = 'corrected'), 0)::int AS corrected_count
FROM groups;

-- name: ListTeamMembers :many
WITH members AS (
    SELECT user_id::uuid AS user_id, user_name::text AS user_name, status::text AS status, on_site::boolean AS on_site
    FROM list_team_statuses(
        @organization_id::uuid, sqlc.narg(head_id)::uuid, sqlc.narg(site_id)::uuid, @date::date, @today::date, @now::timestamptz
    )
    WHERE (@name_pattern::text = '%%' OR search_name LIKE fold_text(@name_pattern::text))
        AND (user_name, user_id) > (@cursor_name::text, @cursor_id::uuid)
        AND CASE coalesce(sqlc.narg(status_filter)::text, 'all')
            WHEN 'all' THEN true
            WHEN 'present' THEN status IN ('present', 'autoOut', 'corrected')
            WHEN 'onSite' THEN on_site
            WHEN 'leave' THEN on_leave
            ELSE status = sqlc.narg(status_filter)::text
        END
    ORDER BY 2, 1
    LIMIT @row_limit::int
)
SELECT
    members.*, coalesce(days.date, @date::date)::date AS work_date,
    days.source, days.first_in, days.last_out, days.open_since,
    coalesce(days.worked_minutes, 0)::int AS worked_minutes, sites.name AS site_name,
    coalesce((
        SELECT leave.days FROM approved_leave_days AS leave WHERE leave.user_id = members.user_id AND leave.date = @date::date
    ), 0)::double precision AS leave_days
FROM members
-- Someone on site is shown with the day of their open interval, which is at most two dates back.
LEFT JOIN attendance_days AS days ON days.user_id = members.user_id AND days.date = coalesce((
    SELECT max(open_days.date) FROM attendance_days AS open_days
    WHERE members.on_site AND open_days.user_id = members.user_id AND open_days.auto_out_at IS NOT NULL
        AND open_days.date >= sqlc.arg(date)::date - 2
), @date::date)
LEFT JOIN sites ON sites.id = days.site_id
ORDER BY members.user_name, members.user_id;
