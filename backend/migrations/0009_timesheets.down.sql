DROP VIEW pending_request_days;
