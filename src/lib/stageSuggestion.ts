import type { StageKind } from './recipe';
import { normalizeSearchText } from './search';

const RULES: [pattern: RegExp, kind: StageKind][] = [
  [/\b(pre-?heat|feed|egg wash)/, 'other'],
  [/\b(proof|prove|proving|retard|(second|2nd|final) (rise|ferment)|cold ferment)/, 'proof'],
  [/\b(bulk|ferment|rise|rising|stretch|coil)/, 'bulk'],
  [/\b(mix|knead|cream|whisk|beat|whip|combin|stir|fold in|rub in)/, 'mix'],
  [/\b(shap|pre-?shap|divid|roll|laminat|braid|plait|scoop|portion)/, 'shape'],
  [/\b(bake|baking|oven|lid (on|off))/, 'bake'],
  [/\b(rest|autolys|chill|cool|fridge|refrigerat|freez|soak)/, 'rest'],
];

/** The earliest keyword decides, since a name leads with its verb: "Bake the rolls" is a bake. */
export function suggestStageKind(name: string): StageKind {
  const text = normalizeSearchText(name);
  const matches = RULES.map(([pattern, kind]) => ({ index: text.search(pattern), kind }))
    .filter((match) => match.index >= 0)
    .sort((first, second) => first.index - second.index);
  return matches[0]?.kind ?? 'other';
}
