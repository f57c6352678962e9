import type { StageKind } from './recipe';
import { normalizeSearchText } from './search';

/** The first match wins: "Second rise" is a proof, and "Mix and rest" is a mix. */
const RULES: [pattern: RegExp, kind: StageKind][] = [
  [/\b(pre-?heat|feed|egg wash)/, 'other'],
  [/\b(proof|prove|proving|retard|(second|2nd|final) (rise|ferment)|cold ferment)/, 'proof'],
  [/\b(bulk|ferment|rise|rising|stretch|coil)/, 'bulk'],
  [/\b(mix|knead|cream|whisk|beat|whip|combin|stir|fold in|rub in)/, 'mix'],
  [/\b(shap|pre-?shap|divid|roll|laminat|braid|plait|scoop|portion)/, 'shape'],
  [/\b(bake|baking|oven|lid (on|off))/, 'bake'],
  [/\b(rest|autolys|chill|cool|fridge|refrigerat|freez|soak)/, 'rest'],
];

export function suggestStageKind(name: string): StageKind {
  const text = normalizeSearchText(name);
  return RULES.find(([pattern]) => pattern.test(text))?.[1] ?? 'other';
}
