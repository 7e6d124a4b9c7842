DROP TABLE visitor_events, visitors, visitor_photos;
