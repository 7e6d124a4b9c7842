DROP VIEW approved_leave_days, leave_adjustment_details;
DROP TABLE holidays, leave_adjustments, leave_dates, leave_requests, leave_types;
