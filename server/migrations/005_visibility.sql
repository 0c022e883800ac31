-- Up Migration

-- The one definition of "visible to this viewer", and the one place that withholds an exact
-- position. PostgreSQL inlines it, so a caller's conditions reach the post's indexes.
CREATE FUNCTION visible_post(viewer uuid)
RETURNS TABLE (
  id uuid, seq bigint, owner_id uuid, kind text, species text, notes text,
  visibility text, coarse_public boolean,
  lat numeric, lng numeric, city text, state text, time_zone text,
  photo_key uuid, video_key uuid, video_seconds integer, thumb_key uuid,
  status text, revision integer,
  observed_at timestamptz, created_at timestamptz, updated_at timestamptz
)
LANGUAGE sql STABLE AS $$
  SELECT p.id, p.seq, p.owner_id, p.kind, p.species, p.notes, p.visibility, p.coarse_public,
    CASE WHEN p.owner_id = viewer THEN p.lat ELSE p.y * 1e-6 END,
    CASE WHEN p.owner_id = viewer THEN p.lng ELSE p.x * 1e-6 END,
    CASE WHEN p.owner_id = viewer THEN p.city ELSE p.shared_city END,
    CASE WHEN p.owner_id = viewer THEN p.state ELSE p.shared_state END,
    CASE WHEN p.owner_id = viewer THEN p.time_zone ELSE p.shared_time_zone END,
    p.photo_key, p.video_key, p.video_seconds, p.thumb_key, p.status, p.revision,
    p.observed_at, p.created_at, p.updated_at
  FROM post p
  WHERE p.owner_id = viewer OR (
    (SELECT status = 'active' FROM profile WHERE id = viewer)
    AND p.owner_id <> ALL (ARRAY(SELECT muted_id FROM mute WHERE user_id = viewer))
    AND CASE p.audience
      WHEN 'everyone' THEN true
      WHEN 'bonds' THEN EXISTS (SELECT FROM bonded WHERE user_id = viewer AND other_id = p.owner_id)
      ELSE false END
  )
$$;

-- A watcher's bonds, less those whom they have muted.
CREATE FUNCTION followed_by(viewer uuid) RETURNS TABLE (id uuid)
LANGUAGE sql STABLE AS $$
  SELECT other_id FROM bonded
  WHERE user_id = viewer
    AND other_id <> ALL (ARRAY(SELECT muted_id FROM mute WHERE user_id = viewer))
$$;
