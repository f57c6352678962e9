import { z } from 'zod/v3';

import { MAX_QUESTION_LENGTH, type AdvisorMessage } from '../advisor';
import { buildPhotoPath, UPLOAD_STATES, type Bake } from '../bake';
import {
  ACTUAL_MINUTES_RANGE,
  isInRange,
  MAX_GRAMS,
  MAX_INGREDIENT_COUNT,
  MAX_INSTRUCTION_LENGTH,
  MAX_MODIFICATION_COUNT,
  MAX_MODIFICATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_STAGE_COUNT,
  OVEN_TEMP_RANGES,
  RATING_RANGE,
  STAGE_MINUTES_RANGE,
} from '../limits';
import {
  CATEGORIES,
  INGREDIENT_ROLES,
  STAGE_KINDS,
  type Recipe,
  type RecipeSnapshot,
} from '../recipe';
import { TEMP_UNITS, type TempUnit } from '../temperature';
import {
  toIssueMessage,
  buildIntegerSchema,
  checkUniqueIds,
  idSchema,
  mapIssueToFault,
  timestampSchema,
} from './fieldSchemas';
import type { FieldFault } from './problems';

function isValidOvenTemp(degrees: number | null, unit: TempUnit): boolean {
  return degrees === null || isInRange(degrees, OVEN_TEMP_RANGES[unit]);
}

function checkOvenTemp(snapshot: RecipeSnapshot, context: z.RefinementCtx): void {
  if (isValidOvenTemp(snapshot.ovenTemp, snapshot.tempUnit)) return;
  context.addIssue({ code: 'custom', path: ['ovenTemp'], ...toIssueMessage('outOfRange') });
}

// SQLite's length() stops at a NUL, so its constraints see a name that starts with one as empty.
const nameSchema = z
  .string()
  .min(1)
  .max(MAX_NAME_LENGTH)
  .regex(/^[^\0]/);
const notesSchema = z.string().max(MAX_NOTES_LENGTH);
const roleSchema = z.enum(INGREDIENT_ROLES).nullable();
const modificationTextSchema = z.string().max(MAX_MODIFICATION_LENGTH);
const modifiedGramsSchema = z.number().min(0).max(MAX_GRAMS);

const ingredientListSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    grams: z.number().positive().max(MAX_GRAMS),
    isFlour: z.boolean(),
    role: roleSchema,
  })
  .array()
  .max(MAX_INGREDIENT_COUNT);

const stageListSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    kind: z.enum(STAGE_KINDS),
    minutes: buildIntegerSchema(STAGE_MINUTES_RANGE),
    instruction: z.string().max(MAX_INSTRUCTION_LENGTH),
  })
  .array()
  .max(MAX_STAGE_COUNT);

const snapshotSchema = z.object({
  name: nameSchema,
  category: z.enum(CATEGORIES),
  ovenTemp: z.number().nullable(),
  tempUnit: z.enum(TEMP_UNITS),
  ingredients: ingredientListSchema.superRefine(checkUniqueIds),
  stages: stageListSchema.superRefine(checkUniqueIds),
});

export type RecordSchema<Output> = z.ZodType<Output, z.ZodTypeDef, unknown>;

export const recipeSchema: RecordSchema<Recipe> = snapshotSchema
  .extend({
    id: idSchema,
    ingredients: ingredientListSchema.min(1).superRefine(checkUniqueIds),
    yieldText: z.string().max(MAX_NAME_LENGTH),
    notes: notesSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .superRefine(checkOvenTemp);

const modificationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('weight'),
    id: idSchema,
    ingredientId: idSchema,
    ingredientName: nameSchema,
    fromValue: modifiedGramsSchema,
    toValue: modifiedGramsSchema,
    isFlour: z.boolean(),
    role: roleSchema,
  }),
  z.object({
    kind: z.literal('swap'),
    id: idSchema,
    ingredientName: modificationTextSchema.nullable(),
    fromValue: modificationTextSchema,
    toValue: modificationTextSchema,
  }),
  z.object({ kind: z.literal('text'), id: idSchema, text: modificationTextSchema }),
]);

// The file's localUri is never read, so that no file can name a path outside the photo directory.
const photoSchema = z
  .object({
    id: idSchema,
    remoteHandle: z
      .string()
      .regex(/^[\w-]{1,128}$/)
      .nullable(),
    uploadState: z.enum(UPLOAD_STATES),
    createdAt: timestampSchema,
  })
  .transform((photo) => ({ ...photo, localUri: buildPhotoPath(photo.id) }));

/** Most bakes of a recipe have the same snapshot, so each distinct one is validated only once. */
function createMemoizedSnapshotSchema(): RecordSchema<RecipeSnapshot> {
  const schema = snapshotSchema.superRefine(checkOvenTemp);
  const snapshotsByJson = new Map<string, RecipeSnapshot>();
  return z.unknown().transform((value, context) => {
    const json = JSON.stringify(value);
    const knownSnapshot = snapshotsByJson.get(json);
    if (knownSnapshot) return knownSnapshot;

    const result = schema.safeParse(value, { errorMap: mapIssueToFault });
    if (!result.success) {
      result.error.issues.forEach((issue) => context.addIssue({ ...issue, fatal: true }));
      return z.NEVER;
    }
    snapshotsByJson.set(json, result.data);
    return result.data;
  });
}

/** The schema holds the snapshots that it has seen: create one for each file. */
export function createBakeSchema(): RecordSchema<Bake> {
  return z
    .object({
      id: idSchema,
      recipeId: idSchema.nullable(),
      bakedAt: z.string().date('invalidDay' satisfies FieldFault),
      rating: buildIntegerSchema(RATING_RANGE),
      notes: notesSchema,
      snapshot: createMemoizedSnapshotSchema(),
      modifications: modificationSchema.array().max(MAX_MODIFICATION_COUNT),
      actualOvenTemp: z.number().nullable(),
      actualStageMinutes: z.record(idSchema, buildIntegerSchema(ACTUAL_MINUTES_RANGE)),
      photos: photoSchema.array().max(MAX_PHOTO_COUNT).superRefine(checkUniqueIds),
      createdAt: timestampSchema,
      updatedAt: timestampSchema,
    })
    .refine((bake) => isValidOvenTemp(bake.actualOvenTemp, bake.snapshot.tempUnit), {
      path: ['actualOvenTemp'],
      ...toIssueMessage('outOfRange'),
    });
}

const messageSchema = z.object({
  id: idSchema,
  bakeId: idSchema.nullable(),
  createdAt: timestampSchema,
});

export const advisorMessageSchema: RecordSchema<AdvisorMessage> = z.discriminatedUnion('role', [
  messageSchema.extend({
    role: z.literal('user'),
    text: z.string().max(MAX_QUESTION_LENGTH),
    questionId: z.null(),
  }),
  // The app stores a reply of any length.
  messageSchema.extend({ role: z.literal('advisor'), text: z.string(), questionId: idSchema }),
]);
