import type { Ingredient } from './recipe';
import { normalizeSearchText } from './search';

export type IngredientType = Pick<Ingredient, 'isFlour' | 'role'>;

const UNTYPED: IngredientType = { isFlour: false, role: null };
const FLOUR: IngredientType = { isFlour: true, role: null };

/** An ingredient that stays out of the dough must not count towards flour or hydration. */
const OUTSIDE_DOUGH =
  /\b(dust(ing)?|greasing|brushing|spraying|steam(ing)?|bath|for (the )?(rolling|shaping|boiling|bench|basket|banneton|work surface|tins?|pans?|trays?))\b/;
const EXTRA_AMOUNT = /\bplus\b.*/;
const QUALIFIER_SEPARATOR = /[,(]|\b(?:for|from|with|in|or)\b/;

/** The first match wins, so an exception comes before the keyword that it contains. */
const RULES: [pattern: RegExp, type: IngredientType][] = [
  [/\b(rose|blossom|flower|coconut) water\b/, UNTYPED],
  [/\b(peanut|almond|cashew|hazelnut|nut|apple|cookie) butter\b/, UNTYPED],
  [/\b(sugar[ -]free|no[ -]salt)\b/, UNTYPED],
  [/\b(starter|levain|leaven|poolish|biga)$/, { isFlour: false, role: 'leavening' }],
  [/\b(flours?|farine|farina|harina|atta|maida|t(45|55|65|80|110|150))\b|mehl\b/, FLOUR],
  [
    /\b(yeast|starter|baking (powder|soda)|bicarb(onate)?|sourdough$)\b/,
    { isFlour: false, role: 'leavening' },
  ],
  [/\b(water|ice cubes|ice$)\b/, { isFlour: false, role: 'water' }],
  [/\b(salt|fleur de sel)\b/, { isFlour: false, role: 'salt' }],
  [
    /\b(sugar|honey|syrup|molasses|treacle|muscovado|demerara|agave)\b/,
    { isFlour: false, role: 'sugar' },
  ],
  [/\b(butter|oil|lard|shortening|margarine|ghee|suet)\b/, { isFlour: false, role: 'fat' }],
  // A grain is a flour only as the last word: "dark rye", but not "rye flakes".
  [
    /\b(rye|spelt|whole ?(wheat|meal)|semolina|semola|durum|einkorn|emmer|khorasan|all[ -]purpose|tipo 00?)$/,
    FLOUR,
  ],
];

/** Suggests the flour flag and role from a name. An unknown name gets neither. */
export function suggestIngredientType(name: string): IngredientType {
  const text = normalizeSearchText(name).replace(EXTRA_AMOUNT, '');
  if (OUTSIDE_DOUGH.test(text)) return UNTYPED;

  // Only the subject counts: "Water for the starter" is water.
  const subject = text.split(QUALIFIER_SEPARATOR)[0]?.trim() ?? '';
  return RULES.find(([pattern]) => pattern.test(subject))?.[1] ?? UNTYPED;
}
