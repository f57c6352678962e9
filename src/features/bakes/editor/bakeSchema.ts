import { z } from 'zod/v3';

import {
  readGrams,
  readMinutes,
  readOvenTemp,
  readRequiredText,
  readText,
  type FieldResult,
} from '@/features/forms/fieldReaders';
import { unwrapField } from '@/features/forms/fieldSchemas';
import { resolveIngredientType } from '@/features/recipes/editor/formValues';
import { t } from '@/i18n';
import type { Bake, Modification } from '@/lib/bake';
import { createId } from '@/lib/ids';
import {
  ACTUAL_MINUTES_RANGE,
  MAX_MODIFICATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '@/lib/limits';
import { parseQuantity, type DecimalSeparator } from '@/lib/quantity';
import type { Ingredient } from '@/lib/recipe';

import { bakeFormValuesSchema, type BakeFormValues, type ExtraChange } from './bakeFormValues';

interface BakeSchemaOptions {
  decimalSeparator: DecimalSeparator;
  getNow: () => number;
  /** Null for a new bake. */
  storedBake: Bake | null;
}

/** Returns a field's value, or records its error at `path`. */
type FieldUnwrapper = <Value>(result: FieldResult<Value>, ...path: (string | number)[]) => Value;

/** Returns the schema that turns the form into a Bake, keeping only what differs from its snapshot. */
export function createBakeSchema(
  options: BakeSchemaOptions,
): z.ZodType<Bake, z.ZodTypeDef, BakeFormValues> {
  const { decimalSeparator: separator, storedBake } = options;
  return bakeFormValuesSchema.transform((values, context): Bake => {
    const unwrap: FieldUnwrapper = (result, ...path) => unwrapField(result, context, path);
    const { snapshot, recipeId, bakedAt, photos } = values;
    const name = readRequiredText(
      snapshot.name,
      MAX_NAME_LENGTH,
      t('bakes.editor.recipe.nameRequired'),
    );
    const ovenTemp = unwrap(
      readOvenTemp(values.ovenTemp, snapshot.tempUnit, separator),
      'ovenTemp',
    );
    const timestamp = new Date(options.getNow()).toISOString();

    return {
      id: storedBake?.id ?? createId(),
      recipeId,
      bakedAt,
      photos,
      snapshot: { ...snapshot, name: unwrap(name, 'snapshot', 'name') },
      rating: unwrap(readRating(values.rating), 'rating'),
      notes: unwrap(readText(values.notes, MAX_NOTES_LENGTH), 'notes'),
      modifications: readModifications(values, separator, unwrap),
      actualOvenTemp: ovenTemp === snapshot.ovenTemp ? null : ovenTemp,
      actualStageMinutes: readStageMinutes(values, separator, unwrap),
      createdAt: storedBake?.createdAt ?? timestamp,
      updatedAt: timestamp,
    };
  });
}

function readRating(rating: number | null): FieldResult<number> {
  return rating === null ? { error: t('bakes.editor.ratingRequired') } : { value: rating };
}

/** Like readGrams, but 0 is valid and leaves the ingredient out. */
export function readActualGrams(text: string, separator: DecimalSeparator): FieldResult<number> {
  return parseQuantity(text, separator) === 0 ? { value: 0 } : readGrams(text, separator);
}

function readStageMinutes(
  { snapshot, durations }: BakeFormValues,
  separator: DecimalSeparator,
  unwrap: FieldUnwrapper,
): Record<string, number> {
  const minutesByStageId: Record<string, number> = {};
  durations.forEach((duration, index) => {
    const stage = snapshot.stages[index];
    const minutes = unwrap(
      readMinutes(duration, ACTUAL_MINUTES_RANGE, separator),
      'durations',
      index,
    );
    if (stage && minutes !== stage.minutes) minutesByStageId[stage.id] = minutes;
  });
  return minutesByStageId;
}

function readModifications(
  { snapshot, weights, extraChanges }: BakeFormValues,
  separator: DecimalSeparator,
  unwrap: FieldUnwrapper,
): Modification[] {
  const weightChanges = snapshot.ingredients.flatMap((ingredient, index) => {
    const grams = unwrap(readActualGrams(weights[index] ?? '', separator), 'weights', index);
    return grams === ingredient.grams ? [] : [buildWeightModification(ingredient, grams)];
  });
  const otherChanges = extraChanges.flatMap((change, index) => {
    if (isBlankChange(change)) return [];
    return readExtraChange(change, separator, (result, ...path) =>
      unwrap(result, 'extraChanges', index, ...path),
    );
  });
  return [...weightChanges, ...otherChanges];
}

function buildWeightModification(ingredient: Ingredient, toValue: number): Modification {
  const { id: ingredientId, name: ingredientName, grams: fromValue, isFlour, role } = ingredient;
  const id = createId();
  return { kind: 'weight', id, ingredientId, ingredientName, fromValue, toValue, isFlour, role };
}

/** A row that was added and never filled in is dropped, so that it does not block saving. */
function isBlankChange(change: ExtraChange): boolean {
  switch (change.kind) {
    case 'ingredient':
      return (change.name + change.grams).trim() === '';
    case 'swap':
      return (change.subject + change.from + change.to).trim() === '';
    case 'text':
      return change.text.trim() === '';
  }
}

function readExtraChange(
  change: ExtraChange,
  separator: DecimalSeparator,
  unwrap: FieldUnwrapper,
): Modification {
  switch (change.kind) {
    case 'ingredient': {
      const blankMessage = t('bakes.editor.change.ingredient.nameRequired');
      const name = unwrap(readRequiredText(change.name, MAX_NAME_LENGTH, blankMessage), 'name');
      const type = resolveIngredientType(change);
      const grams = unwrap(readGrams(change.grams, separator), 'grams');
      return buildWeightModification({ id: change.ingredientId, name, grams: 0, ...type }, grams);
    }
    case 'swap':
      return {
        kind: 'swap',
        id: createId(),
        ingredientName: unwrap(readText(change.subject, MAX_NAME_LENGTH), 'subject') || null,
        fromValue: unwrap(readSwapSide(change.from, 'from'), 'from'),
        toValue: unwrap(readSwapSide(change.to, 'to'), 'to'),
      };
    case 'text': {
      const text = unwrap(readText(change.text, MAX_MODIFICATION_LENGTH), 'text');
      return { kind: 'text', id: createId(), text };
    }
  }
}

function readSwapSide(text: string, side: 'from' | 'to'): FieldResult<string> {
  return readRequiredText(text, MAX_NAME_LENGTH, t(`bakes.editor.change.swap.${side}Required`));
}
