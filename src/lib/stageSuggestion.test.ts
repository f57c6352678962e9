import { suggestStageKind } from './stageSuggestion';

test.each([
  ['Mix and rest', 'mix'],
  ['Knead', 'mix'],
  ['Bulk ferment', 'bulk'],
  ['First rise', 'bulk'],
  ['Stretch and fold', 'bulk'],
  ['Pre-shape', 'shape'],
  ['Second rise', 'proof'],
  ['Cold retard', 'proof'],
  ['Prove in the fridge', 'proof'],
  ['Bake, lid off', 'bake'],
  ['Bake the rolls', 'bake'],
  ['Cool in the oven', 'rest'],
  ['Autolyse', 'rest'],
  ['Chill the cream', 'rest'],
  ['Preheat the oven', 'other'],
  ['Brown the butter', 'other'],
])('%s is a %s stage', (name, kind) => {
  expect(suggestStageKind(name)).toBe(kind);
});
