export const JOURNAL_SCHEMA = `
CREATE TABLE recipes (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 80),
  search_name TEXT NOT NULL,
  category TEXT NOT NULL CHECK (category IN ('bread', 'cookie', 'cake', 'pastry', 'other')),
  yield_text TEXT NOT NULL,
  oven_temp REAL,
  temp_unit TEXT NOT NULL CHECK (temp_unit IN ('C', 'F')),
  notes TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  CHECK (temp_unit <> 'C' OR oven_temp BETWEEN 50 AND 300),
  CHECK (temp_unit <> 'F' OR oven_temp BETWEEN 120 AND 575)
) STRICT;

CREATE TABLE ingredients (
  recipe_id TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  name TEXT NOT NULL CHECK (length(name) > 0),
  grams REAL NOT NULL CHECK (grams > 0 AND grams <= 100000),
  is_flour INTEGER NOT NULL CHECK (is_flour IN (0, 1)),
  role TEXT CHECK (role IN ('water', 'leavening', 'salt', 'sugar', 'fat', 'other')),
  sort_index INTEGER NOT NULL,
  PRIMARY KEY (recipe_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE stages (
  recipe_id TEXT NOT NULL REFERENCES recipes (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  name TEXT NOT NULL CHECK (length(name) > 0),
  kind TEXT NOT NULL CHECK (kind IN ('mix', 'bulk', 'shape', 'proof', 'bake', 'rest', 'other')),
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 4320),
  instruction TEXT NOT NULL,
  sort_index INTEGER NOT NULL,
  PRIMARY KEY (recipe_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE bakes (
  id TEXT PRIMARY KEY,
  recipe_id TEXT REFERENCES recipes (id) ON DELETE SET NULL,
  baked_at TEXT NOT NULL CHECK (baked_at IS date(baked_at)),
  rating INTEGER NOT NULL CHECK (rating BETWEEN 1 AND 5),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  actual_oven_temp REAL,
  actual_stage_minutes TEXT NOT NULL CHECK (json_valid(actual_stage_minutes)),
  notes TEXT NOT NULL,
  snapshot TEXT NOT NULL CHECK (json_valid(snapshot))
) STRICT;

CREATE INDEX bakes_by_date ON bakes (baked_at, created_at, id, rating);
CREATE INDEX bakes_by_recipe_date ON bakes (recipe_id, baked_at, created_at, id, rating);
CREATE INDEX bakes_by_recipe_rating ON bakes (recipe_id, rating, baked_at, created_at, id);

-- from_value and to_value hold grams for kind 'weight' and text for kind 'swap'.
CREATE TABLE modifications (
  bake_id TEXT NOT NULL REFERENCES bakes (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('weight', 'swap', 'text')),
  ingredient_id TEXT,
  ingredient_name TEXT,
  from_value ANY,
  to_value ANY,
  is_flour INTEGER,
  role TEXT,
  text TEXT,
  PRIMARY KEY (bake_id, sort_index),
  CHECK (kind <> 'weight' OR (ingredient_id IS NOT NULL AND to_value BETWEEN 0 AND 100000)),
  CHECK (kind <> 'text' OR text IS NOT NULL)
) STRICT, WITHOUT ROWID;

-- Triggers keep these totals, so that counts and averages do not scan bakes.
-- The row whose recipe_id is '' covers the bakes that have no recipe.
CREATE TABLE bake_totals (
  recipe_id TEXT PRIMARY KEY,
  bake_count INTEGER NOT NULL,
  rating_sum INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TRIGGER add_inserted_bake_to_totals AFTER INSERT ON bakes BEGIN
  ${buildTotalsAddition()}
END;

CREATE TRIGGER subtract_deleted_bake_from_totals AFTER DELETE ON bakes BEGIN
  ${buildTotalsSubtraction()}
END;

CREATE TRIGGER move_updated_bake_in_totals AFTER UPDATE OF recipe_id, rating ON bakes BEGIN
  ${buildTotalsSubtraction()}
  ${buildTotalsAddition()}
END;
`;

function buildTotalsAddition(): string {
  return `
  INSERT INTO bake_totals VALUES (coalesce(NEW.recipe_id, ''), 1, NEW.rating)
  ON CONFLICT DO UPDATE SET bake_count = bake_count + 1, rating_sum = rating_sum + NEW.rating;`;
}

function buildTotalsSubtraction(): string {
  return `
  UPDATE bake_totals SET bake_count = bake_count - 1, rating_sum = rating_sum - OLD.rating
  WHERE recipe_id = coalesce(OLD.recipe_id, '');
  DELETE FROM bake_totals WHERE recipe_id = coalesce(OLD.recipe_id, '') AND bake_count = 0;`;
}
