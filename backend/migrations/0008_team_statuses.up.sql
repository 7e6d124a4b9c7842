-- Each active person's status on a date. The team list
-- and its counts both read this function, so they agree.
-- A NULL for_head_id selects the whole organization, and a NULL for_site_id every site.
CREATE FUNCTION list_team_statuses(
    for_organization_id uuid, for_head_id uuid, for_site_id uuid, for_date date, today date, now timestamptz
) RETURNS TABLE (
    user_id uuid, user_name text, status text, on_site boolean, work_date date, leave_days double precision
) LANGUAGE sql STABLE AS $$
    SELECT
        users.id,
        users.full_name,
        CASE
            WHEN days.status IS NOT NULL THEN days.status
            WHEN open_days.user_id IS NOT NULL THEN 'present'
            WHEN leave.days >= 1 OR (leave.days > 0 AND for_date <> today) THEN 'leave'
            WHEN NOT extract(isodow FROM for_date)::smallint = ANY (coalesce(
                users.work_week, (SELECT work_week FROM organizations WHERE id = for_organization_id)
            )) THEN 'dayOff'
            WHEN EXISTS (
                SELECT FROM holidays WHERE organization_id = for_organization_id AND date = for_date
            ) THEN 'dayOff'
            WHEN for_date >= today THEN 'notIn'
            WHEN (SELECT min(date) FROM attendance_days WHERE user_id = users.id) < for_date THEN 'absent'
            ELSE 'dayOff'
        END,
        open_days.user_id IS NOT NULL,
        coalesce(open_days.date, for_date),
        coalesce(leave.days, 0)
    FROM users
    LEFT JOIN attendance_days AS days
        ON days.organization_id = for_organization_id AND days.user_id = users.id AND days.date = for_date
    LEFT JOIN attendance_days AS open_days
        ON open_days.organization_id = for_organization_id AND open_days.user_id = users.id
        AND open_days.open_since IS NOT NULL AND open_days.auto_out_at >= now AND for_date = today
    LEFT JOIN approved_leave_days AS leave
        ON leave.organization_id = for_organization_id AND leave.user_id = users.id AND leave.date = for_date
    WHERE users.organization_id = for_organization_id AND users.active
        AND (for_head_id IS NULL OR users.reporting_head_id = for_head_id)
        AND (for_site_id IS NULL OR for_site_id = coalesce(open_days.site_id, days.site_id, (
            SELECT site_id FROM attendance_days
            WHERE user_id = users.id AND date < for_date AND site_id IS NOT NULL
            ORDER BY date DESC
            LIMIT 1
        )))
$$;
