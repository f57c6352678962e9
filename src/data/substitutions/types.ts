export const SUBSTITUTION_CATEGORIES = [
  'dairy',
  'eggs',
  'fats',
  'leavening',
  'flour',
  'sugars',
  'flavours',
] as const;
type SubstitutionCategory = (typeof SUBSTITUTION_CATEGORIES)[number];

export interface Substitution {
  id: string;
  category: SubstitutionCategory;
  original: string;
  replacement: string;
  /** An amount of the original, "=", then the amounts that replace it. */
  ratio: string;
  note: string;
  /** Other names that a search finds. */
  aliases?: string;
}
