export const PREFERENCE_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
  temp_unit TEXT NOT NULL CHECK (temp_unit IN ('C', 'F'))
) STRICT;

CREATE TABLE drafts (
  draft_key TEXT PRIMARY KEY,
  form_values TEXT NOT NULL CHECK (json_valid(form_values))
) STRICT;
`;
