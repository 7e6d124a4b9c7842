DROP FUNCTION list_team_statuses;
