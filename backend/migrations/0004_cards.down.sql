DROP TABLE card_scans;
DROP VIEW card_details;
DROP TABLE cards;
