export const ADVISOR_SCHEMA = `
-- bake_id is not a foreign key: the link must still hold when deleting the bake is undone.
-- question_id is unique, so a retried question cannot get a second reply.
CREATE TABLE advisor_messages (
  id TEXT PRIMARY KEY,
  role TEXT NOT NULL CHECK (role IN ('user', 'advisor')),
  text TEXT NOT NULL,
  bake_id TEXT,
  question_id TEXT UNIQUE REFERENCES advisor_messages (id) ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  CHECK ((role = 'advisor') = (question_id IS NOT NULL))
) STRICT;

CREATE INDEX advisor_messages_by_date ON advisor_messages (role, created_at, id);
`;
