-- One row for each date of each attendance or leave request that awaits a decision.
CREATE VIEW pending_request_days AS
SELECT organization_id, user_id, date FROM attendance_requests WHERE status = 'pending'
UNION ALL
SELECT leave_dates.organization_id, leave_dates.user_id, leave_dates.date
FROM leave_dates
JOIN leave_requests ON leave_requests.id = leave_dates.request_id
WHERE leave_requests.status = 'pending';
