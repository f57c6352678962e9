import {
  createBlankIngredient,
  createBlankStage,
  createBlankValues,
  type RecipeValues,
} from './formValues';
import { createRecipeSchema } from './recipeSchema';

const GRAMS_UNREADABLE = 'Enter the weight in grams, like 350.';
const GRAMS_RANGE = 'Use more than 0 g and at most 100000 g.';

function buildIngredientRow(grams = '500', name = 'Flour') {
  return { ...createBlankIngredient(), name, grams };
}

function buildStageRow(hours = '1', minutes = '', name = 'Proof') {
  return { ...createBlankStage(), name, duration: { hours, minutes } };
}

function parseValues(values: Partial<RecipeValues>, separator = '.') {
  const validValues = { name: 'Loaf', ingredients: [buildIngredientRow()] };
  return createRecipeSchema(separator).safeParse({
    ...createBlankValues('C'),
    ...validValues,
    ...values,
  });
}

function listErrors(values: Partial<RecipeValues>) {
  const issues = parseValues(values).error?.issues ?? [];
  return issues.map((issue) => [issue.path.join('.'), issue.message]);
}

test.each([
  ['7,5', '.', 7.5],
  ['7.5', ',', 7.5],
  ['1,250', '.', 1250],
  ['1.250', ',', 1250],
  ['0,250', '.', 0.25],
  ['1 250', '.', 1250],
  ['1,250.5', '.', 1250.5],
  ['2 1/2', '.', 2.5],
  ['1¾', '.', 1.75],
  ['.5', '.', 0.5],
  [' 500g ', '.', 500],
  ['1 kg', '.', 1000],
  ['100000', '.', 100000],
])('"%s" with the separator "%s" is %d g', (text, separator, grams) => {
  const { data } = parseValues({ ingredients: [buildIngredientRow(text)] }, separator);

  expect(data.ingredients[0].grams).toBe(grams);
});

test.each([
  ['1e9', GRAMS_UNREADABLE],
  ['1/0', GRAMS_UNREADABLE],
  ['1.2.3', GRAMS_UNREADABLE],
  ['abc', GRAMS_UNREADABLE],
  ['', GRAMS_UNREADABLE],
  ['-5', GRAMS_RANGE],
  ['0', GRAMS_RANGE],
  ['100001', GRAMS_RANGE],
])('the weight "%s" is refused', (text, message) => {
  expect(listErrors({ ingredients: [buildIngredientRow(text)] })).toEqual([
    ['ingredients.0.grams', message],
  ]);
});

test.each([
  ['a blank name', { name: '  ' }, 'name'],
  ['a name of 81 characters', { name: 'a'.repeat(81) }, 'name'],
  ['no ingredient', { ingredients: [createBlankIngredient()] }, 'ingredients.0.name'],
  ['a weight with no name', { ingredients: [buildIngredientRow('5', '')] }, 'ingredients.0.name'],
  ['49 °C', { ovenTemp: '49' }, 'ovenTemp'],
  ['301 °C', { ovenTemp: '301' }, 'ovenTemp'],
  ['576 °F', { ovenTemp: '576', tempUnit: 'F' }, 'ovenTemp'],
  ['a stage with no name', { stages: [buildStageRow('1', '', '')] }, 'stages.0.name'],
  ['a stage with no duration', { stages: [buildStageRow('', '')] }, 'stages.0.duration'],
  ['a stage of 0 minutes', { stages: [buildStageRow('', '0')] }, 'stages.0.duration'],
  ['a stage of 4321 minutes', { stages: [buildStageRow('72', '1')] }, 'stages.0.duration'],
  [
    '101 ingredients',
    { ingredients: Array(101).fill(buildIngredientRow()) },
    'ingredients.100.name',
  ],
  ['51 stages', { stages: Array(51).fill(buildStageRow()) }, 'stages.50.name'],
])('%s is refused at its field', (_, values, path) => {
  expect(listErrors(values)).toEqual([[path, expect.any(String)]]);
});

test('a blank oven temperature is stored as null', () => {
  expect(parseValues({ ovenTemp: ' ' }).data.ovenTemp).toBeNull();
});

test('blank rows are ignored', () => {
  const ingredients = [createBlankIngredient(), buildIngredientRow(), createBlankIngredient()];

  expect(parseValues({ ingredients }).data).toMatchObject({
    ingredients: [{ name: 'Flour' }],
    stages: [],
  });
});

test('errors are in screen order, with paths that count blank rows', () => {
  const errors = listErrors({
    stages: [buildStageRow('', '')],
    ingredients: [createBlankIngredient(), buildIngredientRow('')],
    name: '',
  });

  expect(errors.map(([path]) => path)).toEqual([
    'name',
    'ingredients.1.grams',
    'stages.0.duration',
  ]);
});
