-- name: LockSignInAddress :exec
SELECT pg_advisory_xact_lock(hashtextextended('sign-in:' || sqlc.arg(email)::text, 0));

-- name: ListUnusedSignInCodes :many
SELECT created_at, client_network FROM sign_in_codes WHERE email = @email AND used_at IS NULL ORDER BY id DESC;

-- name: InsertSignInCode :one
INSERT INTO sign_in_codes (email, client_network, code_hash, created_at, expires_at)
VALUES (@email, @client_network, @code_hash, @created_at, @expires_at)
RETURNING id;

-- name: CountSignInAttempt :one
-- Counts the attempt before the code is compared, so concurrent guesses cannot exceed the limit.
-- Only the newest code of an address is valid.
UPDATE sign_in_codes AS codes SET attempt_count = codes.attempt_count + 1
WHERE codes.id = (SELECT max(sent.id) FROM sign_in_codes AS sent WHERE sent.email = @email)
    AND codes.used_at IS NULL AND codes.expires_at > @now AND codes.attempt_count < @max_attempts
RETURNING codes.id, codes.code_hash;

-- name: MarkSignInCodeUsed :execrows
UPDATE sign_in_codes SET used_at = sqlc.arg(now)::timestamptz WHERE id = @id AND used_at IS NULL;

-- name: DeleteUndeliveredSignInCode :exec
-- A code that was guessed at stays and counts toward the limits. Otherwise aborting each request
-- before its mail is sent would allow unlimited guesses.
DELETE FROM sign_in_codes WHERE id = @id AND attempt_count = 0;

-- name: DeleteSignInCodesBefore :exec
DELETE FROM sign_in_codes WHERE created_at < @cutoff;
