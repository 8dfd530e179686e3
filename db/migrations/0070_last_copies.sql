-- What a member could see when someone else ended her membership. It waits here until one of her
-- devices has it, since her private records are nowhere else.
ALTER TABLE space_departures ADD last_copy jsonb;
