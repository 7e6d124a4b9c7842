DROP TABLE latest_punch_sites, attendance_days, attendance_requests, access_events;
DROP SEQUENCE attendance_resolution_order;
