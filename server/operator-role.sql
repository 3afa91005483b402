-- A role that edits the catalogue and the rankings, and reads no singer's data.
-- Run it on Keyhako's database, after the server's first start. See docs/OPERATIONS.md.
DO $$ BEGIN
  -- Roles belong to the cluster, so it can already exist beside a restored database.
  IF to_regrole('keyhako_operator') IS NULL THEN CREATE ROLE keyhako_operator NOLOGIN; END IF;
END $$;
GRANT USAGE ON SCHEMA public TO keyhako_operator;
GRANT SELECT, INSERT, UPDATE, DELETE ON catalog_songs, popular_entries TO keyhako_operator;
