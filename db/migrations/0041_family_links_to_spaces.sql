-- Each family link becomes a space that holds only what the link held, under the same token.
-- The space takes the id of the link's writer, which is how that device knows it again.

UPDATE family_links l SET writer_id = gen_random_uuid()
WHERE EXISTS (SELECT FROM family_links o WHERE o.writer_id = l.writer_id AND o.user_id < l.user_id);

INSERT INTO spaces (id, seq, roster_seq, link_only, link_token, link_seq, link_revision, link_updated_at)
SELECT writer_id, 1, 1, true, token, 1, revision, updated_at FROM family_links;

INSERT INTO space_steps (space_id, seq) SELECT writer_id, 1 FROM family_links;

-- The owner names a role on agreeing to a whole space.
INSERT INTO space_members (space_id, user_id, role, since, seq)
SELECT writer_id, user_id, 'family', 1, 1 FROM family_links;

INSERT INTO space_records (space_id, key, content, seq)
SELECT writer_id, 'soldier',
       (countdown -> 'soldier')::jsonb - 'nickname'
         || jsonb_build_object('name', countdown -> 'soldier' ->> 'nickname'),
       1
FROM family_links;

INSERT INTO space_records (space_id, key, content, titled_by, seq)
SELECT writer_id, 'event:' || (event ->> 'id'),
       event - 'id' || jsonb_build_object('audience', 'family', 'authorUid', user_id),
       user_id, 1
FROM family_links, jsonb_array_elements((countdown -> 'events')::jsonb) event;

DROP TABLE family_links;
