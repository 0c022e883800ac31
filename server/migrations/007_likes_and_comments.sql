-- Up Migration

CREATE TABLE post_like (
  post_id uuid NOT NULL REFERENCES post ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES profile ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_like (user_id);

CREATE TABLE comment (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  -- The seq of the thread's first comment, so that replies page along with it.
  thread_seq bigint CONSTRAINT one_reply_level_on_one_post CHECK (thread_seq IS NOT NULL),
  post_id uuid NOT NULL REFERENCES post ON DELETE CASCADE,
  author_id uuid NOT NULL,
  -- Follows the author's profile, so that a suspension reaches the counts.
  author_status text NOT NULL DEFAULT 'active',
  parent_id uuid REFERENCES comment ON DELETE CASCADE,
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 1000),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'hidden')),
  shown boolean NOT NULL GENERATED ALWAYS AS (status = 'active' AND author_status = 'active') STORED,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (author_id, author_status) REFERENCES profile (id, status)
    ON UPDATE CASCADE ON DELETE CASCADE
);
CREATE INDEX ON comment (post_id, thread_seq, seq);
CREATE INDEX ON comment (author_id, post_id);
CREATE INDEX ON comment (parent_id) WHERE parent_id IS NOT NULL;

CREATE FUNCTION place_in_thread() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.parent_id IS NULL THEN
    NEW.thread_seq := NEW.seq;
  ELSE
    SELECT seq INTO NEW.thread_seq FROM comment
    WHERE id = NEW.parent_id AND post_id = NEW.post_id AND parent_id IS NULL;
  END IF;
  RETURN NEW;
END $$;
CREATE TRIGGER place_in_thread BEFORE INSERT OR UPDATE OF parent_id, post_id ON comment
  FOR EACH ROW EXECUTE FUNCTION place_in_thread();

-- Callers check the post through visible_post. A hidden comment shows to its author alone.
CREATE FUNCTION visible_comment(viewer uuid) RETURNS SETOF comment LANGUAGE sql STABLE AS $$
  SELECT * FROM comment c
  WHERE c.author_id = viewer
    OR (c.shown AND NOT EXISTS (SELECT FROM mute WHERE user_id = viewer AND muted_id = c.author_id))
$$;

-- What to take off a post's comment count for a viewer who has muted some of its commenters.
CREATE VIEW muted_comment AS
  SELECT m.user_id, c.post_id FROM mute m JOIN comment c ON c.author_id = m.muted_id WHERE c.shown;

-- Triggers keep the counts, so that they also follow cascading deletes. A post that is itself
-- being deleted is passed over, and posts are taken in one order so that writers don't deadlock.
CREATE FUNCTION add_to_tally(target uuid, likes bigint, comments bigint) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO post_tally AS t (post_id, like_count, comment_count)
  SELECT id, greatest(likes, 0), greatest(comments, 0) FROM post WHERE id = target
  ON CONFLICT (post_id) DO UPDATE
    SET like_count = t.like_count + likes, comment_count = t.comment_count + comments;
END $$;

CREATE FUNCTION tally_likes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_tally(post_id, TG_ARGV[0]::integer * count(*), 0)
  FROM changed GROUP BY post_id ORDER BY post_id;
  RETURN NULL;
END $$;
CREATE TRIGGER tally_inserted AFTER INSERT ON post_like
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION tally_likes('1');
CREATE TRIGGER tally_deleted AFTER DELETE ON post_like
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION tally_likes('-1');

CREATE FUNCTION tally_comments() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_tally(post_id, 0, TG_ARGV[0]::integer * count(*))
  FROM changed WHERE shown GROUP BY post_id ORDER BY post_id;
  RETURN NULL;
END $$;
CREATE TRIGGER tally_inserted AFTER INSERT ON comment
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION tally_comments('1');
CREATE TRIGGER tally_deleted AFTER DELETE ON comment
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION tally_comments('-1');
CREATE TRIGGER tally_updated_from AFTER UPDATE ON comment
  REFERENCING OLD TABLE AS changed EXECUTE FUNCTION tally_comments('-1');
CREATE TRIGGER tally_updated_to AFTER UPDATE ON comment
  REFERENCING NEW TABLE AS changed EXECUTE FUNCTION tally_comments('1');
