export const TIMER_SCHEMA = `
-- started_at is the last start or resume in epoch milliseconds, and NULL while paused.
-- remaining_ms is the time that was left at started_at or at the pause.
-- position copies the recipe's stages, so that editing or deleting the recipe cannot affect it.
CREATE TABLE timers (
  id TEXT PRIMARY KEY,
  label TEXT NOT NULL CHECK (length(label) > 0),
  duration_ms INTEGER NOT NULL CHECK (duration_ms > 0),
  remaining_ms INTEGER NOT NULL CHECK (remaining_ms BETWEEN 1 AND duration_ms),
  started_at INTEGER,
  is_acknowledged INTEGER NOT NULL CHECK (is_acknowledged IN (0, 1)),
  position TEXT CHECK (position IS NULL OR json_valid(position))
) STRICT;

-- Logging a bake clears the position in its recipe. An unfinished timer is left running.
CREATE TRIGGER delete_finished_timers_of_inserted_bake AFTER INSERT ON bakes BEGIN
  DELETE FROM timers
  WHERE position ->> 'recipeId' = NEW.recipe_id
    AND started_at + remaining_ms <= unixepoch(NEW.created_at, 'subsec') * 1000;
END;
`;
