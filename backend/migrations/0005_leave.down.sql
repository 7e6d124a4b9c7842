DROP VIEW approved_leave_days;
DROP TABLE holidays, leave_dates, leave_requests, leave_types;
