import {
  buildPhotoPath,
  createUnmodifiedSetup,
  type Bake,
  type Modification,
  type Photo,
} from '@/lib/bake';
import { createId } from '@/lib/ids';
import type { Ingredient, IngredientRole, Recipe, Stage, StageKind } from '@/lib/recipe';

const DEFAULT_TIMESTAMP = '2026-01-01T09:00:00.000Z';

export function buildIngredient(
  name: string,
  grams: number,
  type: IngredientRole | 'flour' | null = null,
): Ingredient {
  const isFlour = type === 'flour';
  return { id: createId(), name, grams, isFlour, role: isFlour ? null : type };
}

export function buildStage(
  name: string,
  minutes: number,
  kind: StageKind = 'other',
  instruction = '',
): Stage {
  return { id: createId(), name, kind, minutes, instruction };
}

/** By default "Country Loaf": Flour 500 g, Water 350 g, Salt 10 g; Proof 60 min, Bake 45 min. */
export function buildRecipe(fields: Partial<Recipe> = {}): Recipe {
  return {
    id: createId(),
    name: 'Country Loaf',
    category: 'bread',
    yieldText: '1 loaf',
    ovenTemp: 230,
    tempUnit: 'C',
    notes: '',
    ingredients: [
      buildIngredient('Flour', 500, 'flour'),
      buildIngredient('Water', 350, 'water'),
      buildIngredient('Salt', 10, 'salt'),
    ],
    stages: [buildStage('Proof', 60, 'proof'), buildStage('Bake', 45, 'bake')],
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...fields,
  };
}

export function buildPhoto(id = createId()): Photo {
  return {
    id,
    localUri: buildPhotoPath(id),
    remoteHandle: null,
    uploadState: 'pending',
    createdAt: DEFAULT_TIMESTAMP,
  };
}

export interface BakeFields extends Partial<Bake> {
  /** Weights by ingredient name. 0 leaves an ingredient out, and an unknown name adds one. */
  grams?: Record<string, number>;
  /** Actual minutes by stage name. */
  minutes?: Record<string, number>;
  /** Free-text modifications. */
  texts?: string[];
}

export function buildBake(recipe: Recipe, bakeFields: BakeFields = {}): Bake {
  const { grams = {}, minutes = {}, texts = [], ...fields } = bakeFields;
  const bakedAt = fields.bakedAt ?? '2027-01-09';
  const changedStages = recipe.stages.filter((stage) => stage.name in minutes);
  return {
    ...createUnmodifiedSetup(recipe),
    id: createId(),
    recipeId: recipe.id,
    bakedAt,
    rating: 3,
    notes: '',
    modifications: [
      ...Object.entries(grams).map(([name, value]) => buildWeightModification(recipe, name, value)),
      ...texts.map((text): Modification => ({ kind: 'text', id: createId(), text })),
    ],
    actualStageMinutes: Object.fromEntries(
      changedStages.map((stage) => [stage.id, minutes[stage.name] ?? stage.minutes]),
    ),
    photos: [],
    createdAt: `${bakedAt}T00:00:00.000Z`,
    updatedAt: `${bakedAt}T00:00:00.000Z`,
    ...fields,
  };
}

function buildWeightModification(recipe: Recipe, name: string, grams: number): Modification {
  const ingredient =
    recipe.ingredients.find((row) => row.name === name) ?? buildIngredient(name, 0);
  return {
    kind: 'weight',
    id: createId(),
    ingredientId: ingredient.id,
    ingredientName: name,
    fromValue: ingredient.grams,
    toValue: grams,
    isFlour: ingredient.isFlour,
    role: ingredient.role,
  };
}

/** Returns a fixed UUID, so that loading a journal twice replaces its records. */
export function buildSampleId(group: number, index: number): string {
  return `0000000${group}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
