DROP VIEW user_profiles;
DROP TABLE outbox_messages, sign_in_codes, sessions, user_sites, gates, sites, users, organizations;
DROP FUNCTION fold_text;
