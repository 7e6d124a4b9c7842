-- Each active person's status on a date. The team list and its counts both read this function, so
-- they agree. A NULL for_head_id selects the whole organization, and a NULL for_site_id every site.
--
-- Statistics never cover today's rows, so the planner expects none and would join them by nested
-- loops. Each IN below is therefore a hashed subplan and not a join, and (SELECT for_date) makes
-- the planner assume an average date. A WITH clause would keep the function from merging into its
-- caller, and one page of the list would then compute every person.
CREATE FUNCTION list_team_statuses(
    for_organization_id uuid, for_head_id uuid, for_site_id uuid, for_date date, today date, now timestamptz
) RETURNS TABLE (
    user_id uuid, user_name text, search_name text, status text, on_site boolean, on_leave boolean
) LANGUAGE sql STABLE AS $$
    SELECT
        users.id,
        users.full_name,
        users.search_name,
        CASE
            WHEN days.status IS NOT NULL THEN days.status
            WHEN night_shift.is_open THEN 'present'
            -- Someone with a half day of leave is still expected today.
            WHEN users.id IN (
                SELECT user_id FROM approved_leave_days AS leave
                WHERE organization_id = for_organization_id AND date = for_date AND (leave.days >= 1 OR for_date <> today)
            ) THEN 'leave'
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
        (for_date = today AND days.auto_out_at >= now) IS TRUE OR night_shift.is_open,
        users.id IN (SELECT user_id FROM approved_leave_days WHERE organization_id = for_organization_id AND date = for_date)
    FROM users
    LEFT JOIN attendance_days AS days
        ON days.organization_id = for_organization_id AND days.user_id = users.id AND days.date = (SELECT for_date)
    LEFT JOIN latest_punch_sites ON latest_punch_sites.user_id = users.id
    CROSS JOIN LATERAL (
        SELECT users.id IN (
            -- Two index ranges skip today's open intervals, which <> or OR would read. A work date
            -- is after today when the time zone has moved west.
            SELECT user_id FROM (
                SELECT * FROM attendance_days WHERE date < today
                UNION ALL
                SELECT * FROM attendance_days WHERE date > today
            ) AS other_days
            WHERE organization_id = for_organization_id AND for_date = today
                AND open_since IS NOT NULL AND auto_out_at >= now
        ) AS is_open
    ) AS night_shift
    WHERE users.organization_id = for_organization_id AND users.active
        AND (for_head_id IS NULL OR users.reporting_head_id = for_head_id)
        AND (for_site_id IS NULL OR for_site_id = coalesce(days.site_id, latest_punch_sites.site_id))
$$;
