-- name: InsertVisitorPhoto :execrows
INSERT INTO visitor_photos (id, organization_id, uploaded_by, created_at)
VALUES (@id, @organization_id, @uploaded_by, @created_at)
ON CONFLICT DO NOTHING;

-- name: IsVisitorPhotoUploader :one
SELECT EXISTS (
    SELECT FROM visitor_photos WHERE organization_id = @organization_id AND id = @id AND uploaded_by = @uploaded_by
);

-- name: ListVisitorPhotosToErase :many
SELECT visitor_photos.id
FROM visitor_photos
JOIN organizations ON organizations.id = visitor_photos.organization_id
LEFT JOIN visitors ON visitors.photo_id = visitor_photos.id
WHERE @now::timestamptz > coalesce(
    greatest(visitors.window_end, visitors.out_at) + organizations.retention_days * interval '24 hours',
    -- An upload whose visit was never created.
    visitor_photos.created_at + interval '24 hours'
);

-- name: DeleteVisitorPhoto :exec
WITH detached AS (UPDATE visitors SET photo_id = NULL WHERE photo_id = @id)
DELETE FROM visitor_photos WHERE visitor_photos.id = @id;
