import { DAIRY_EGG_AND_FAT_SUBSTITUTIONS } from './dairyEggsAndFats';
import { DRY_GOODS_SUBSTITUTIONS } from './dryGoods';
import { SUGAR_AND_FLAVOUR_SUBSTITUTIONS } from './sugarsAndFlavours';
import type { Substitution } from './types';

export { SUBSTITUTION_CATEGORIES, type Substitution } from './types';

export const SUBSTITUTIONS: readonly Substitution[] = [
  ...DAIRY_EGG_AND_FAT_SUBSTITUTIONS,
  ...DRY_GOODS_SUBSTITUTIONS,
  ...SUGAR_AND_FLAVOUR_SUBSTITUTIONS,
];
