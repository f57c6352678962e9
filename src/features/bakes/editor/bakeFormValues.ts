import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { durationTextSchema } from '@/features/forms/fieldSchemas';
import {
  resolveBakedRecipe,
  UPLOAD_STATES,
  type Bake,
  type BakeSetup,
  type Modification,
} from '@/lib/bake';
import type { Formatter } from '@/lib/format';
import { MAX_PHOTO_COUNT, RATING_RANGE } from '@/lib/limits';
import { toDurationText } from '@/lib/quantity';
import { CATEGORIES, INGREDIENT_ROLES, STAGE_KINDS, type RecipeSnapshot } from '@/lib/recipe';
import { TEMP_UNITS, type TempUnit } from '@/lib/temperature';

const ingredientTypeSchema = z.object({
  isFlour: z.boolean(),
  role: z.enum(INGREDIENT_ROLES).nullable(),
});

const snapshotSchema = z.object({
  name: z.string(),
  category: z.enum(CATEGORIES),
  ovenTemp: z.number().nullable(),
  tempUnit: z.enum(TEMP_UNITS),
  ingredients: z.array(
    ingredientTypeSchema.extend({ id: z.string(), name: z.string(), grams: z.number() }),
  ),
  stages: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      kind: z.enum(STAGE_KINDS),
      minutes: z.number(),
      instruction: z.string(),
    }),
  ),
});

const extraChangeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('ingredient'),
    ingredientId: z.string(),
    name: z.string(),
    grams: z.string(),
    /** Null until the baker overrides the type that the name suggests. */
    chosenType: ingredientTypeSchema.nullable(),
  }),
  z.object({ kind: z.literal('swap'), subject: z.string(), from: z.string(), to: z.string() }),
  z.object({ kind: z.literal('text'), text: z.string() }),
]);

const photoSchema = z.object({
  id: z.string(),
  localUri: z.string(),
  remoteHandle: z.string().nullable(),
  uploadState: z.enum(UPLOAD_STATES),
  createdAt: z.string(),
});

/** The shape of the form as typed. It also validates a stored draft. */
export const bakeFormValuesSchema = z.object({
  recipeId: z.string().nullable(),
  snapshot: snapshotSchema,
  /** True when the snapshot is an earlier bake's, so that the recipe may differ from it now. */
  isPastSnapshot: z.boolean(),
  /** Explains prefilled values that are not simply the recipe's. */
  origin: z.object({ sourceBakeDay: z.string().date().nullable(), factor: z.number() }),
  bakedAt: z.string().date(),
  rating: z.number().int().min(RATING_RANGE.min).max(RATING_RANGE.max).nullable(),
  notes: z.string(),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
  /** One for each of `snapshot.ingredients`. */
  weights: z.array(z.string()),
  ovenTemp: z.string(),
  /** One for each of `snapshot.stages`. */
  durations: z.array(durationTextSchema),
  /** The modifications that have no row in the snapshot. */
  extraChanges: z.array(extraChangeSchema),
});

export type BakeFormValues = z.infer<typeof bakeFormValuesSchema>;
export type ExtraChange = z.infer<typeof extraChangeSchema>;
export type BakeForm = UseFormReturn<BakeFormValues, unknown, Bake>;
export type BakeFormControl = Control<BakeFormValues, unknown, Bake>;

type Measurements = Pick<BakeFormValues, 'weights' | 'ovenTemp' | 'durations'>;

export const RECIPE_ORIGIN: BakeFormValues['origin'] = { sourceBakeDay: null, factor: 1 };

export function createBlankSnapshot(tempUnit: TempUnit): RecipeSnapshot {
  return { name: '', category: 'bread', ovenTemp: null, tempUnit, ingredients: [], stages: [] };
}

/** Returns the field texts for the weights, temperature and minutes that `setup` used. */
export function toMeasurements(setup: BakeSetup, { formatNumber }: Formatter): Measurements {
  const { ingredients, ovenTemp, stages } = resolveBakedRecipe(setup);
  const gramsById = new Map(ingredients.map(({ id, grams }) => [id, grams]));
  return {
    weights: setup.snapshot.ingredients.map(({ id }) => formatNumber(gramsById.get(id) ?? 0)),
    ovenTemp: ovenTemp === null ? '' : formatNumber(ovenTemp),
    durations: stages.map((stage) => toDurationText(stage.minutes)),
  };
}

export function toSetupValues(
  setup: BakeSetup,
  formatter: Formatter,
): Measurements & Pick<BakeFormValues, 'snapshot' | 'extraChanges'> {
  const snapshotIds = new Set(setup.snapshot.ingredients.map(({ id }) => id));
  const extraChanges = setup.modifications
    .filter((item) => item.kind !== 'weight' || !snapshotIds.has(item.ingredientId))
    .map((modification) => toExtraChange(modification, formatter));
  return { ...toMeasurements(setup, formatter), snapshot: setup.snapshot, extraChanges };
}

function toExtraChange(modification: Modification, { formatNumber }: Formatter): ExtraChange {
  switch (modification.kind) {
    case 'weight':
      return {
        kind: 'ingredient',
        ingredientId: modification.ingredientId,
        name: modification.ingredientName,
        grams: formatNumber(modification.toValue),
        chosenType: { isFlour: modification.isFlour, role: modification.role },
      };
    case 'swap':
      return {
        kind: 'swap',
        subject: modification.ingredientName ?? '',
        from: modification.fromValue,
        to: modification.toValue,
      };
    case 'text':
      return { kind: 'text', text: modification.text };
  }
}
