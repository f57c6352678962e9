export const PHOTO_SCHEMA = `
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  bake_id TEXT NOT NULL REFERENCES bakes (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL CHECK (sort_index BETWEEN 0 AND 5),
  local_uri TEXT NOT NULL,
  remote_handle TEXT,
  upload_state TEXT NOT NULL CHECK (upload_state IN ('pending', 'uploaded', 'failed')),
  created_at TEXT NOT NULL
) STRICT;

CREATE INDEX photos_by_bake ON photos (bake_id, sort_index);

-- A file outlives its row until the next clean-up, so that deleting a bake can be undone.
CREATE TABLE photo_file_deletions (
  local_uri TEXT PRIMARY KEY
) STRICT, WITHOUT ROWID;

CREATE TRIGGER queue_photo_file_deletion AFTER DELETE ON photos BEGIN
  INSERT INTO photo_file_deletions VALUES (OLD.local_uri) ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER cancel_photo_file_deletion AFTER INSERT ON photos BEGIN
  DELETE FROM photo_file_deletions WHERE local_uri = NEW.local_uri;
END;
`;
