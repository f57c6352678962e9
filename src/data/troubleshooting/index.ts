import { BREAD_ENTRIES } from './bread';
import { CAKE_ENTRIES } from './cake';
import { COOKIE_ENTRIES } from './cookie';
import { PASTRY_ENTRIES } from './pastry';
import type { TroubleEntry } from './types';

export { TROUBLE_CATEGORIES, type TroubleEntry } from './types';

const ALL_ENTRIES = [...COOKIE_ENTRIES, ...BREAD_ENTRIES, ...CAKE_ENTRIES, ...PASTRY_ENTRIES];

export const FREE_TROUBLE_ENTRIES = ALL_ENTRIES.filter((entry) => entry.free);

/** The free entries come first. */
export const TROUBLE_ENTRIES: readonly TroubleEntry[] = [
  ...FREE_TROUBLE_ENTRIES,
  ...ALL_ENTRIES.filter((entry) => !entry.free),
];
