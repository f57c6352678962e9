export const TROUBLE_CATEGORIES = ['bread', 'cookie', 'cake', 'pastry'] as const;
type TroubleCategory = (typeof TROUBLE_CATEGORIES)[number];

export interface TroubleEntry {
  id: string;
  category: TroubleCategory;
  title: string;
  /** A search reads this text, so it includes the words that bakers use for the problem. */
  symptoms: string;
  causes: string[];
  fixes: string[];
  free: boolean;
}
