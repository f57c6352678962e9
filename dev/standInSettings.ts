/** The behaviours of each stand-in. The first is the default. */
export const STAND_IN_OPTIONS = {
  billing: ['success', 'cancelled', 'refused', 'unavailable'],
  server: ['real', 'fake'],
  // The next three apply to the fake server.
  advisor: ['reply', 'limit', 'timeout', 'error'],
  backup: ['success', 'error', 'full'],
  account: ['success', 'unreachable', 'expired', 'rate-limited'],
  // A phone uses its real services for the rest.
  network: ['online', 'offline'],
  camera: ['granted', 'denied'],
  library: ['granted', 'denied'],
  notifications: ['granted', 'denied'],
  disk: ['free', 'full'],
  database: ['ok', 'unreadable', 'newer'],
} as const;

export type StandInName = keyof typeof STAND_IN_OPTIONS;
export type StandInSettings = { [Name in StandInName]: (typeof STAND_IN_OPTIONS)[Name][number] };

export const STAND_IN_NAMES = Object.keys(STAND_IN_OPTIONS) as StandInName[];

/** Takes each valid value of `values`, and the default for the rest. */
export function parseStandInSettings(values: Record<string, unknown>): StandInSettings {
  const entries = STAND_IN_NAMES.map((name) => {
    const options: readonly unknown[] = STAND_IN_OPTIONS[name];
    return [name, options.includes(values[name]) ? values[name] : options[0]];
  });
  return Object.fromEntries(entries) as StandInSettings;
}
