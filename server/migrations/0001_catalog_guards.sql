-- Writers of catalog_songs run one at a time, so updated_at rises in commit order and a phone's
-- cursor cannot pass a row that is still uncommitted. Readers never wait.
CREATE FUNCTION lock_catalog() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('keyhako.catalog'));
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER lock_catalog BEFORE INSERT OR UPDATE OR DELETE ON catalog_songs
  FOR EACH STATEMENT EXECUTE FUNCTION lock_catalog();
--> statement-breakpoint

CREATE FUNCTION stamp_catalog_song() RETURNS trigger LANGUAGE plpgsql
SET search_path FROM CURRENT AS $$
BEGIN
  IF NEW.id <> OLD.id THEN
    RAISE EXCEPTION 'The id of song "%" cannot change, because singers'' rows refer to it', OLD.id
      USING HINT = 'Edit its other columns, or delete it and add a new song.';
  END IF;
  IF NEW IS DISTINCT FROM OLD THEN
    -- Strictly rising, also after the clock is set back.
    SELECT greatest(clock_timestamp(), max(updated_at) + interval '1 microsecond')
      INTO NEW.updated_at FROM catalog_songs;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER stamp_catalog_song BEFORE INSERT OR UPDATE ON catalog_songs
  FOR EACH ROW EXECUTE FUNCTION stamp_catalog_song();
--> statement-breakpoint

-- A BEFORE trigger that cancels the DELETE reports 0 rows, which table editors treat as a failure.
CREATE FUNCTION keep_deleted_songs() RETURNS trigger LANGUAGE plpgsql
SET search_path FROM CURRENT AS $$
BEGIN
  OLD.deleted := true;
  INSERT INTO catalog_songs VALUES (OLD.*);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER keep_deleted_songs AFTER DELETE ON catalog_songs
  FOR EACH ROW EXECUTE FUNCTION keep_deleted_songs();
--> statement-breakpoint

CREATE FUNCTION reject_catalog_truncate() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'catalog_songs cannot be truncated, because phones would not learn of it'
    USING HINT = 'Use DELETE, which marks songs as deleted.';
END $$;
--> statement-breakpoint
CREATE TRIGGER reject_catalog_truncate BEFORE TRUNCATE ON catalog_songs
  FOR EACH STATEMENT EXECUTE FUNCTION reject_catalog_truncate();
--> statement-breakpoint

CREATE FUNCTION reject_deleted_ranked_song() RETURNS trigger LANGUAGE plpgsql
SET search_path FROM CURRENT AS $$
BEGIN
  IF NEW.song_id IS DISTINCT FROM OLD.song_id
    AND EXISTS (SELECT FROM catalog_songs WHERE id = NEW.song_id AND deleted) THEN
    RAISE EXCEPTION 'Song "%" is deleted and cannot be ranked', NEW.song_id
      USING HINT = 'Set its deleted column to false first.';
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER reject_deleted_ranked_song BEFORE INSERT OR UPDATE ON popular_entries
  FOR EACH ROW EXECUTE FUNCTION reject_deleted_ranked_song();
--> statement-breakpoint

-- Checked at commit: a deleted song's row is back by then, and two songs can swap ranks.
ALTER TABLE popular_entries
  ADD CONSTRAINT song_id_must_be_in_catalog_songs FOREIGN KEY (song_id)
    REFERENCES catalog_songs (id) DEFERRABLE INITIALLY DEFERRED,
  ADD CONSTRAINT song_id_must_be_unique_in_a_month UNIQUE (song_id, period_start)
    DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint

COMMENT ON TABLE catalog_songs IS 'The shared song catalogue. Every edit reaches each phone at its next catalogue refresh. Deleting a row keeps it and sets deleted.';
COMMENT ON COLUMN catalog_songs.id IS 'Permanent, because singers'' rows refer to it. Leave it out for a new song and one is generated.';
COMMENT ON COLUMN catalog_songs.title IS 'As singers see it. At most 200 characters.';
COMMENT ON COLUMN catalog_songs.artist IS 'As singers see it. At most 200 characters. Spell it the same way on all of an artist''s songs.';
COMMENT ON COLUMN catalog_songs.title_reading IS 'Optional. The title in hiragana, for search.';
COMMENT ON COLUMN catalog_songs.artist_reading IS 'Optional. The artist in hiragana, for search.';
COMMENT ON COLUMN catalog_songs.original_low IS 'Lowest note in the original key, as a MIDI number: 48 is C3 (mid1C), 60 is C4 (mid2C). If unsure, leave both notes null.';
COMMENT ON COLUMN catalog_songs.original_high IS 'Highest chest-voice note in the original key, as a MIDI number: 69 is A4 (hiA), 72 is C5 (hiC).';
COMMENT ON COLUMN catalog_songs.falsetto_high IS 'Optional. Highest falsetto note as a MIDI number, where it is above original_high.';
COMMENT ON COLUMN catalog_songs.genre IS 'Optional, such as japanese, western or k-pop. AI suggestions favour the genres that a singer sings.';
COMMENT ON COLUMN catalog_songs.range_probe IS 'True lists the song in Quick range setup. It needs a range, and should be widely known.';
COMMENT ON COLUMN catalog_songs.source IS 'Optional. Who measured the range. It is not sent to phones.';
COMMENT ON COLUMN catalog_songs.deleted IS 'True hides the song from search and rankings. It keeps its title in singers'' histories. Set it to false to restore the song.';
COMMENT ON COLUMN catalog_songs.updated_at IS 'Set by a trigger on every change. Phones download the rows changed since their last refresh.';
COMMENT ON TABLE popular_entries IS 'The monthly Popular 30. Phones get the latest month that has all 30 ranks and whose period_start has come, in UTC.';
COMMENT ON COLUMN popular_entries.period_start IS 'The first day of the month that the ranking covers.';
COMMENT ON COLUMN popular_entries.rank IS '1 to 30, each once a month.';
COMMENT ON COLUMN popular_entries.song_id IS 'The id of a row in catalog_songs, each at most once a month.';
COMMENT ON TABLE seeded_rankings IS 'Internal. The starter rankings already loaded, so that a deleted one is not loaded again.';
