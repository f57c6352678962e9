export const BACKUP_SCHEMA = `
-- The pending rows of photos are the upload queue.
CREATE INDEX photos_by_upload_state ON photos (upload_state, created_at, id);

-- The server account that holds the uploaded photos. Empty until backup first runs.
CREATE TABLE backup_account (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  customer_id TEXT NOT NULL
) STRICT;

-- retry_at is in epoch milliseconds, and null once the photo has failed.
CREATE TABLE photo_upload_failures (
  photo_id TEXT PRIMARY KEY REFERENCES photos (id) ON DELETE CASCADE,
  reason TEXT NOT NULL CHECK (reason IN ('error', 'quota', 'missing')),
  attempt_count INTEGER NOT NULL,
  retry_at INTEGER
) STRICT, WITHOUT ROWID;

CREATE INDEX photo_upload_failures_by_reason ON photo_upload_failures (reason);

-- due_at is in epoch milliseconds, and null until the backup worker first reads the row.
-- A confirmed row is kept as a tombstone for cancel_backup_deletion.
CREATE TABLE photo_backup_deletions (
  photo_id TEXT PRIMARY KEY,
  state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'sent', 'confirmed')),
  due_at INTEGER
) STRICT, WITHOUT ROWID;

CREATE INDEX open_backup_deletions ON photo_backup_deletions (due_at) WHERE state <> 'confirmed';

-- Once backup has run, the server may also hold a photo whose upload was never acknowledged.
CREATE TRIGGER queue_backup_deletion AFTER DELETE ON photos
WHEN OLD.upload_state = 'uploaded' OR EXISTS (SELECT 1 FROM backup_account) BEGIN
  INSERT INTO photo_backup_deletions (photo_id) VALUES (OLD.id) ON CONFLICT DO NOTHING;
END;

-- Undo and import insert a row as it was, although its server copy may be deleted by then.
CREATE TRIGGER cancel_backup_deletion AFTER INSERT ON photos BEGIN
  UPDATE photos SET upload_state = 'pending', remote_handle = NULL
  WHERE id = NEW.id
    AND EXISTS (SELECT 1 FROM photo_backup_deletions WHERE photo_id = NEW.id AND state <> 'queued');
  DELETE FROM photo_backup_deletions WHERE photo_id = NEW.id;
END;

-- Triggers keep these totals, so that the backup status does not scan photos.
CREATE TABLE photo_totals (
  upload_state TEXT PRIMARY KEY,
  photo_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

INSERT INTO photo_totals VALUES ('pending', 0), ('uploaded', 0), ('failed', 0);

CREATE TRIGGER add_inserted_photo_to_totals AFTER INSERT ON photos BEGIN
  UPDATE photo_totals SET photo_count = photo_count + 1 WHERE upload_state = NEW.upload_state;
END;

CREATE TRIGGER subtract_deleted_photo_from_totals AFTER DELETE ON photos BEGIN
  UPDATE photo_totals SET photo_count = photo_count - 1 WHERE upload_state = OLD.upload_state;
END;

CREATE TRIGGER move_updated_photo_in_totals AFTER UPDATE OF upload_state ON photos BEGIN
  UPDATE photo_totals SET photo_count = photo_count - 1 WHERE upload_state = OLD.upload_state;
  UPDATE photo_totals SET photo_count = photo_count + 1 WHERE upload_state = NEW.upload_state;
END;
`;
