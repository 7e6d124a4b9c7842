-- name: CountTeamMembers :one
SELECT
    count(*)::int AS all_count,
    count(*) FILTER (WHERE status IN ('present', 'autoOut', 'corrected'))::int AS present_count,
    count(*) FILTER (WHERE on_site)::int AS on_site_count,
    count(*) FILTER (WHERE leave_days > 0)::int AS leave_count,
    count(*) FILTER (WHERE status = 'notIn')::int AS not_in_count,
    count(*) FILTER (WHERE status = 'absent')::int AS absent_count,
    count(*) FILTER (WHERE status = 'autoOut')::int AS auto_out_count,
    count(*) FILTER (WHERE status = 'corrected')::int AS corrected_count
FROM list_team_statuses(
    @organization_id::uuid, sqlc.narg(head_id)::uuid, sqlc.narg(site_id)::uuid, @date::date, @today::date, @now::timestamptz
);

-- name: ListTeamMembers :many
WITH members AS (
    SELECT
        user_id::uuid AS user_id, user_name::text AS user_name, status::text AS status,
        on_site::boolean AS on_site, work_date::date AS work_date, leave_days::double precision AS leave_days
    FROM list_team_statuses(
        @organization_id::uuid, sqlc.narg(head_id)::uuid, sqlc.narg(site_id)::uuid, @date::date, @today::date, @now::timestamptz
    )
    WHERE (@name_pattern::text = '%%' OR user_name ILIKE @name_pattern::text)
        AND (user_name, user_id) > (@cursor_name::text, @cursor_id::uuid)
        AND CASE coalesce(sqlc.narg(status_filter)::text, 'all')
            WHEN 'all' THEN true
            WHEN 'present' THEN status IN ('present', 'autoOut', 'corrected')
            WHEN 'onSite' THEN on_site
            WHEN 'leave' THEN leave_days > 0
            ELSE status = sqlc.narg(status_filter)::text
        END
    ORDER BY 2, 1
    LIMIT @row_limit::int
)
SELECT
    members.*, days.source, days.first_in, days.last_out, days.open_since,
    coalesce(days.worked_minutes, 0)::int AS worked_minutes, sites.name AS site_name
FROM members
LEFT JOIN attendance_days AS days ON days.user_id = members.user_id AND days.date = members.work_date
LEFT JOIN sites ON sites.id = days.site_id
ORDER BY members.user_name, members.user_id;
