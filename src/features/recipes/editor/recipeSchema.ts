import type { z } from 'zod/v3';

import {
  readGrams,
  readMinutes,
  readOvenTemp,
  readRequiredText,
  readText,
} from '@/features/forms/fieldReaders';
import { unwrapField } from '@/features/forms/fieldSchemas';
import { t } from '@/i18n';
import {
  MAX_INGREDIENT_COUNT,
  MAX_INSTRUCTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_STAGE_COUNT,
  STAGE_MINUTES_RANGE,
} from '@/lib/limits';
import type { DecimalSeparator } from '@/lib/quantity';
import type { Ingredient, Stage } from '@/lib/recipe';

import {
  areBlank,
  isBlankRow,
  recipeValuesSchema,
  resolveIngredientType,
  resolveStageKind,
  type IngredientValues,
  type RecipeFields,
  type RecipeValues,
  type StageValues,
} from './formValues';

type RecipeSchema = z.ZodType<RecipeFields, z.ZodTypeDef, RecipeValues>;

/** Reads the fields in screen order, so that the first issue belongs to the topmost field. */
export function createRecipeSchema(separator: DecimalSeparator): RecipeSchema {
  return recipeValuesSchema.transform((values, context) => {
    const name = readRequiredText(values.name, MAX_NAME_LENGTH, t('recipes.editor.nameRequired'));
    const ovenTemp = readOvenTemp(values.ovenTemp, values.tempUnit, separator);
    return {
      name: unwrapField(name, context, ['name']),
      category: values.category,
      yieldText: unwrapField(readText(values.yieldText, MAX_NAME_LENGTH), context, ['yieldText']),
      ovenTemp: unwrapField(ovenTemp, context, ['ovenTemp']),
      tempUnit: values.tempUnit,
      ingredients: readIngredients(values.ingredients, separator, context),
      stages: readStages(values.stages, separator, context),
      notes: unwrapField(readText(values.notes, MAX_NOTES_LENGTH), context, ['notes']),
    };
  });
}

function readIngredients(
  rows: IngredientValues[],
  separator: DecimalSeparator,
  context: z.RefinementCtx,
): Ingredient[] {
  const filledRows = listFilledRows(rows);
  if (filledRows.length === 0) {
    const message = t('recipes.ingredient.oneRequired');
    context.addIssue({ code: 'custom', message, path: ['ingredients', 0, 'name'] });
  }
  return filledRows.map(({ row, rowIndex }, filledIndex) => {
    const name =
      filledIndex < MAX_INGREDIENT_COUNT
        ? readRequiredText(row.name, MAX_NAME_LENGTH, t('recipes.ingredient.nameRequired'))
        : { error: t('recipes.ingredient.tooMany', { max: MAX_INGREDIENT_COUNT }) };
    const path = ['ingredients', rowIndex];
    return {
      id: row.id,
      name: unwrapField(name, context, [...path, 'name']),
      grams: unwrapField(readGrams(row.grams, separator), context, [...path, 'grams']),
      ...resolveIngredientType(row),
    };
  });
}

function readStages(
  rows: StageValues[],
  separator: DecimalSeparator,
  context: z.RefinementCtx,
): Stage[] {
  return listFilledRows(rows).map(({ row, rowIndex }, filledIndex) => {
    const name =
      filledIndex < MAX_STAGE_COUNT
        ? readRequiredText(row.name, MAX_NAME_LENGTH, t('recipes.stage.nameRequired'))
        : { error: t('recipes.stage.tooMany', { max: MAX_STAGE_COUNT }) };
    const minutes = areBlank(row.duration.hours, row.duration.minutes)
      ? { error: t('recipes.stage.durationRequired') }
      : readMinutes(row.duration, STAGE_MINUTES_RANGE, separator);
    const instruction = readText(row.instruction, MAX_INSTRUCTION_LENGTH);
    const path = ['stages', rowIndex];
    return {
      id: row.id,
      name: unwrapField(name, context, [...path, 'name']),
      kind: resolveStageKind(row),
      minutes: unwrapField(minutes, context, [...path, 'duration']),
      instruction: unwrapField(instruction, context, [...path, 'instruction']),
    };
  });
}

/** `rowIndex` counts blank rows too, as the path of a form field does. */
function listFilledRows<Row extends IngredientValues | StageValues>(
  rows: Row[],
): { row: Row; rowIndex: number }[] {
  return rows.map((row, rowIndex) => ({ row, rowIndex })).filter(({ row }) => !isBlankRow(row));
}
