import fc from 'fast-check';

import type { AdvisorMessage } from '@/lib/advisor';
import { buildPhotoPath, UPLOAD_STATES } from '@/lib/bake';
import * as limits from '@/lib/limits';
import { CATEGORIES, INGREDIENT_ROLES, STAGE_KINDS } from '@/lib/recipe';
import { TEMP_UNITS } from '@/lib/temperature';

// Unbiased, since fast-check's bias towards boundary values would repeat ids.
const id = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
const timestamp = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const role = fc.option(fc.constantFrom(...INGREDIENT_ROLES));
const grams = fc.integer({ min: 1, max: limits.MAX_GRAMS * 1000 }).map((value) => value / 1000);

/** Printable Unicode, text that needs escaping in JSON or SQL, and text of the maximum length. */
function generateText(minLength: number, maxLength: number) {
  return fc.oneof(
    fc.string({ unit: 'grapheme-composite', minLength, maxLength: 10 }),
    fc.constantFrom('"quoted"', "it's", 'a\\b', 'one\r\ntwo', '{"a":1}', '007', 'null', '🍞'),
    fc.constant('é'.repeat(maxLength)),
  );
}

const name = generateText(1, limits.MAX_NAME_LENGTH);
const notes = generateText(0, limits.MAX_NOTES_LENGTH);
const modificationText = generateText(1, limits.MAX_MODIFICATION_LENGTH);

const ingredient = fc.record({ id, name, grams, isFlour: fc.boolean(), role });
const stage = fc.record({
  id,
  name,
  kind: fc.constantFrom(...STAGE_KINDS),
  minutes: fc.integer(limits.STAGE_MINUTES_RANGE),
  instruction: generateText(0, limits.MAX_INSTRUCTION_LENGTH),
});

function generateSnapshot(minIngredientCount: number) {
  return fc.constantFrom(...TEMP_UNITS).chain((tempUnit) =>
    fc.record({
      name,
      category: fc.constantFrom(...CATEGORIES),
      tempUnit: fc.constant(tempUnit),
      ovenTemp: fc.option(fc.integer(limits.OVEN_TEMP_RANGES[tempUnit])),
      ingredients: fc.array(ingredient, { minLength: minIngredientCount, maxLength: 4 }),
      stages: fc.array(stage, { maxLength: 3 }),
    }),
  );
}

const recipe = fc
  .tuple(
    generateSnapshot(1),
    fc.record({ id, yieldText: name, notes, createdAt: timestamp, updatedAt: timestamp }),
  )
  .map(([snapshot, fields]) => ({ ...snapshot, ...fields }));

const modification = fc.oneof(
  fc.record({
    kind: fc.constant('weight' as const),
    id,
    ingredientId: id,
    ingredientName: name,
    fromValue: fc.oneof(grams, fc.constant(0)),
    toValue: fc.oneof(grams, fc.constant(0)),
    isFlour: fc.boolean(),
    role,
  }),
  fc.record({
    kind: fc.constant('swap' as const),
    id,
    ingredientName: fc.option(name),
    fromValue: modificationText,
    toValue: modificationText,
  }),
  fc.record({ kind: fc.constant('text' as const), id, text: modificationText }),
);

const photo = fc
  .record({ id, uploadState: fc.constantFrom(...UPLOAD_STATES), createdAt: timestamp })
  .map((fields) => ({
    ...fields,
    localUri: buildPhotoPath(fields.id),
    remoteHandle: fields.uploadState === 'uploaded' ? fields.id : null,
  }));

function generateBake(recipeIds: string[]) {
  return generateSnapshot(0).chain((snapshot) =>
    fc.record({
      id,
      recipeId: fc.constantFrom(null, ...recipeIds),
      bakedAt: timestamp.map((text) => text.slice(0, 10)),
      rating: fc.integer(limits.RATING_RANGE),
      notes,
      snapshot: fc.constant(snapshot),
      modifications: fc.array(modification, { maxLength: 4 }),
      actualOvenTemp: fc.option(fc.integer(limits.OVEN_TEMP_RANGES[snapshot.tempUnit])),
      actualStageMinutes: fc.dictionary(id, fc.integer(limits.ACTUAL_MINUTES_RANGE)),
      photos: fc.array(photo, { maxLength: limits.MAX_PHOTO_COUNT }),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  );
}

const messageFields = fc.record({ id, text: name, bakeId: fc.option(id), createdAt: timestamp });
const exchange = fc
  .tuple(messageFields, fc.option(messageFields))
  .map(([question, reply]): AdvisorMessage[] => [
    { ...question, role: 'user', questionId: null },
    ...(reply ? [{ ...reply, role: 'advisor' as const, questionId: question.id }] : []),
  ]);

export const journalArbitrary = fc.array(recipe, { maxLength: 4 }).chain((recipes) =>
  fc.record({
    recipes: fc.constant(recipes),
    bakes: fc.array(generateBake(recipes.map((item) => item.id)), { maxLength: 6 }),
    advisorMessages: fc.array(exchange, { maxLength: 3 }).map((exchanges) => exchanges.flat()),
  }),
);
