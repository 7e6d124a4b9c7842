-- name: GetRegisteredVehicle :one
SELECT * FROM named_registered_vehicles WHERE organization_id = @organization_id AND id = @id;

-- name: GetRegisteredVehicleByPlate :one
SELECT * FROM named_registered_vehicles WHERE organization_id = @organization_id AND plate_key = @plate_key;

-- name: ListRegisteredVehicles :many
SELECT * FROM named_registered_vehicles
WHERE organization_id = @organization_id
    AND (plate_key LIKE @plate_pattern::text OR fold_text(driver || ' ' || linked_user_name) LIKE fold_text(@name_pattern::text))
    AND plate_key > @cursor_plate_key::text
ORDER BY plate_key
LIMIT @row_limit::int;

-- name: InsertRegisteredVehicle :execrows
INSERT INTO registered_vehicles (
    id, organization_id, plate, plate_key, type, driver, linked_user_id, created_by, created_at
) VALUES (
    @id, @organization_id, @plate, @plate_key, @type, @driver, @linked_user_id, @created_by, @created_at
)
ON CONFLICT (organization_id, plate_key) DO NOTHING;

-- name: UpdateRegisteredVehicle :execrows
UPDATE registered_vehicles
SET plate = @plate, plate_key = @plate_key, type = @type, driver = @driver, linked_user_id = @linked_user_id
WHERE organization_id = @organization_id AND id = @id;

-- name: DeleteRegisteredVehicle :one
DELETE FROM registered_vehicles WHERE organization_id = @organization_id AND id = @id RETURNING plate;
