import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { durationTextSchema } from '@/features/forms/fieldSchemas';
import type { Formatter } from '@/lib/format';
import { createId } from '@/lib/ids';
import { suggestIngredientType, type IngredientType } from '@/lib/ingredientSuggestion';
import { toDurationText } from '@/lib/quantity';
import {
  CATEGORIES,
  INGREDIENT_ROLES,
  STAGE_KINDS,
  type Recipe,
  type StageKind,
} from '@/lib/recipe';
import { suggestStageKind } from '@/lib/stageSuggestion';
import { TEMP_UNITS, type TempUnit } from '@/lib/temperature';

const ingredientValuesSchema = z.object({
  id: z.string(),
  name: z.string(),
  grams: z.string(),
  /** Null follows the suggestion for `name`. */
  chosenType: z
    .object({ isFlour: z.boolean(), role: z.enum(INGREDIENT_ROLES).nullable() })
    .nullable(),
});

const stageValuesSchema = z.object({
  id: z.string(),
  name: z.string(),
  duration: durationTextSchema,
  instruction: z.string(),
  /** Null follows the suggestion for `name`. */
  chosenKind: z.enum(STAGE_KINDS).nullable(),
});

/** The form as typed. Both lists end with a blank row, which the keyboard's Next can reach. */
export const recipeValuesSchema = z.object({
  name: z.string(),
  category: z.enum(CATEGORIES),
  yieldText: z.string(),
  ovenTemp: z.string(),
  tempUnit: z.enum(TEMP_UNITS),
  ingredients: z.array(ingredientValuesSchema).min(1),
  stages: z.array(stageValuesSchema).min(1),
  notes: z.string(),
});

export type IngredientValues = z.infer<typeof ingredientValuesSchema>;
export type StageValues = z.infer<typeof stageValuesSchema>;
export type RecipeValues = z.infer<typeof recipeValuesSchema>;
export type RecipeFields = Omit<Recipe, 'id' | 'createdAt' | 'updatedAt'>;
export type RecipeForm = UseFormReturn<RecipeValues, unknown, RecipeFields>;

export function createBlankIngredient(): IngredientValues {
  return { id: createId(), name: '', grams: '', chosenType: null };
}

export function createBlankStage(): StageValues {
  const duration = { hours: '', minutes: '' };
  return { id: createId(), name: '', duration, instruction: '', chosenKind: null };
}

export function createBlankValues(tempUnit: TempUnit): RecipeValues {
  return {
    name: '',
    category: 'bread',
    yieldText: '',
    ovenTemp: '',
    tempUnit,
    ingredients: [createBlankIngredient()],
    stages: [createBlankStage()],
    notes: '',
  };
}

export function toRecipeValues(recipe: Recipe, { formatNumber }: Formatter): RecipeValues {
  const ingredients = recipe.ingredients.map(({ id, name, grams, isFlour, role }) => ({
    id,
    name,
    grams: formatNumber(grams),
    chosenType: { isFlour, role },
  }));
  const stages = recipe.stages.map(({ id, name, minutes, instruction, kind }) => ({
    id,
    name,
    duration: toDurationText(minutes),
    instruction,
    chosenKind: kind,
  }));
  return {
    name: recipe.name,
    category: recipe.category,
    yieldText: recipe.yieldText,
    ovenTemp: recipe.ovenTemp === null ? '' : formatNumber(recipe.ovenTemp),
    tempUnit: recipe.tempUnit,
    ingredients: [...ingredients, createBlankIngredient()],
    stages: [...stages, createBlankStage()],
    notes: recipe.notes,
  };
}

export function resolveIngredientType(
  row: Pick<IngredientValues, 'name' | 'chosenType'>,
): IngredientType {
  return row.chosenType ?? suggestIngredientType(row.name);
}

export function resolveStageKind(row: Pick<StageValues, 'name' | 'chosenKind'>): StageKind {
  return row.chosenKind ?? suggestStageKind(row.name);
}

export function isBlankRow(row: IngredientValues | StageValues): boolean {
  if ('grams' in row) return areBlank(row.name, row.grams);
  return areBlank(row.name, row.duration.hours, row.duration.minutes, row.instruction);
}

export function isBlankForm(values: RecipeValues): boolean {
  return (
    areBlank(values.name, values.yieldText, values.ovenTemp, values.notes) &&
    [...values.ingredients, ...values.stages].every(isBlankRow)
  );
}

export function areBlank(...texts: string[]): boolean {
  return texts.every((text) => text.trim() === '');
}
