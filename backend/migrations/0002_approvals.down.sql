DROP TABLE audit_entries;
DROP FUNCTION reject_audit_change;
DROP TABLE push_tokens;
DROP TABLE notifications;
DROP VIEW approval_routes;
DROP TABLE approvals;
