DROP TABLE vehicle_logs;
DROP TABLE registered_vehicles;
