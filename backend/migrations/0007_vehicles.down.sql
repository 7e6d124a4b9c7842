DROP VIEW named_registered_vehicles;
DROP VIEW named_vehicle_logs;
DROP TABLE vehicle_logs;
DROP TABLE registered_vehicles;
