-- A role that edits the catalogue and the rankings, and reads no singer's data.
-- Run it once on Keyhako's database, after the server's first start. See docs/OPERATIONS.md.
CREATE ROLE keyhako_operator NOLOGIN;
GRANT USAGE ON SCHEMA public TO keyhako_operator;
GRANT SELECT, INSERT, UPDATE, DELETE ON catalog_songs, popular_entries TO keyhako_operator;
