import { buildBake, buildRecipe, buildStage } from '@dev/sample/builders';

import { compareBakes, toBakeValues } from '@/lib/compare';
import { createFormatter } from '@/lib/format';

import { buildAnswerSentence } from './answerSentence';
import { describeSetupChanges } from './changeText';

const formatter = createFormatter({ decimalSeparator: '.' }, Date.now);
const recipe = buildRecipe({
  stages: [buildStage('Brown the butter', 10), buildStage('Proof', 60)],
});

function buildSentence(targetFields, baselineFields = {}) {
  const comparison = compareBakes(
    toBakeValues(buildBake(recipe, baselineFields)),
    toBakeValues(buildBake(recipe, targetFields)),
  );
  return buildAnswerSentence(comparison, 'latest', formatter);
}

test('names the three largest changes', () => {
  const sentence = buildSentence({
    grams: { Water: 380 },
    actualOvenTemp: 215,
    minutes: { Proof: 90 },
    texts: ['Baked without the lid'],
  });
  expect(sentence).toBe('Your latest had 30 g more water, a cooler oven and a longer proof.');
});

test.each([
  [{ grams: { Salt: 8 } }, '2 g less salt'],
  [{ grams: { Salt: 0 } }, 'no salt'],
  [{ grams: { 'AP flour': 20 } }, '20 g of AP flour added'],
  [{ grams: { Flour: 1000, Water: 700, Salt: 20 } }, '2× the batch size'],
  [{ actualOvenTemp: 250 }, 'a hotter oven'],
  [{ minutes: { Proof: 0 } }, 'no proof'],
  [{ minutes: { 'Brown the butter': 5 } }, 'a shorter “Brown the butter” stage'],
  [{ texts: ['Steam'] }, 'a new modification (“Steam”)'],
])('says when %j is the only change', (fields, expectedPhrase) => {
  expect(buildSentence(fields)).toBe(`Only one thing changed: your latest had ${expectedPhrase}.`);
});

test('describes a formula change in a larger batch as a share', () => {
  expect(buildSentence({ grams: { Flour: 1000, Water: 600, Salt: 20 } })).toBe(
    'Your latest had 2× the batch size and a smaller share of water.',
  );
});

test('keeps interpolation syntax in a baker’s text as text', () => {
  expect(buildSentence({ texts: ['{{subject}} $t(common.back)'] })).toBe(
    'Only one thing changed: your latest had a new modification (“{{subject}} $t(common.back)”).',
  );
});

test.each([
  [{}, 'As written'],
  [{ grams: { Water: 380 }, minutes: { Proof: 90 } }, 'Water +30 g · Proof +30 min'],
  [
    { grams: { Salt: 0 }, minutes: { Proof: 0 }, texts: ['Steam'] },
    'Salt left out · Proof skipped · 1 more',
  ],
])('summarizes %j against its own snapshot', (fields, expectedSummary) => {
  expect(describeSetupChanges(buildBake(recipe, fields), formatter)).toBe(expectedSummary);
});
