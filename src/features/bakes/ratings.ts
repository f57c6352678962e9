import { t } from '@/i18n';

export const RATINGS = [1, 2, 3, 4, 5] as const;

/** Returns the word for a `rating` of 1 to 5, such as "Very good". */
export function describeRating(rating: number): string {
  return t('common.rating', { returnObjects: true })[rating as (typeof RATINGS)[number]];
}
