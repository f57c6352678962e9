import dayjs from 'dayjs';
import { Asset } from 'expo-asset';

import { writeBakes } from '@/db/bakes';
import type { Database } from '@/db/database';
import { writeRecipes } from '@/db/recipes';
import type { Bake } from '@/lib/bake';
import { toCalendarDay } from '@/lib/calendar';
import type { Recipe } from '@/lib/recipe';
import type { PhotoStorage } from '@/services/photoStorage';

import { buildBake, buildPhoto, buildSampleId, type BakeFields } from './builders';
import { COOKIES, LEMON_CAKE, RYE, SAMPLE_RECIPES, SOURDOUGH } from './sampleRecipes';

const PICTURES = {
  tallLoaf: require('./pictures/tall-loaf.jpg'),
  roundLoaf: require('./pictures/round-loaf.jpg'),
  flatLoaf: require('./pictures/flat-loaf.jpg'),
  ryeLoaf: require('./pictures/rye-loaf.jpg'),
  cookies: require('./pictures/cookies.jpg'),
  cake: require('./pictures/cake.jpg'),
} satisfies Record<string, number>;

interface SampleBake extends BakeFields {
  recipe: Recipe;
  daysAgo: number;
  pictures?: number[];
}

const RICE_FLOUR = 'Rice flour in the basket';

// prettier-ignore
const SAMPLE_BAKES: SampleBake[] = [
  { recipe: SOURDOUGH, daysAgo: 1, rating: 3, grams: { Water: 380 }, minutes: { Proof: 90 }, actualOvenTemp: 230, texts: ['Baked without the lid', RICE_FLOUR], notes: 'Spread on the peel. Tight crumb near the base.', pictures: [PICTURES.flatLoaf, PICTURES.roundLoaf] },
  { recipe: SOURDOUGH, daysAgo: 22, rating: 4, grams: { Starter: 120 }, texts: [RICE_FLOUR], notes: 'A little more sour. Good ear.', pictures: [PICTURES.roundLoaf] },
  { recipe: SOURDOUGH, daysAgo: 29, rating: 5, texts: [RICE_FLOUR], notes: 'Tall, blistered, open all the way through.', pictures: [PICTURES.tallLoaf] },
  { recipe: SOURDOUGH, daysAgo: 43, rating: 4, minutes: { 'Bulk ferment': 270 }, notes: 'Nearly there.' },
  { recipe: SOURDOUGH, daysAgo: 57, rating: 3, minutes: { 'Bulk ferment': 240 }, notes: 'Stuck to the basket.' },
  { recipe: SOURDOUGH, daysAgo: 78, rating: 2, minutes: { 'Bulk ferment': 180 }, actualOvenTemp: 220, notes: 'Dense, with a gummy line.', pictures: [PICTURES.flatLoaf] },
  { recipe: COOKIES, daysAgo: 6, rating: 5, minutes: { Chill: 840 }, notes: 'Thick, chewy, toffee edges.', pictures: [PICTURES.cookies] },
  { recipe: COOKIES, daysAgo: 26, rating: 4 },
  { recipe: COOKIES, daysAgo: 50, rating: 4, grams: { Walnuts: 80 } },
  { recipe: COOKIES, daysAgo: 92, rating: 3, minutes: { Chill: 0 }, notes: 'Ran into one another on the tray.' },
  { recipe: LEMON_CAKE, daysAgo: 17, rating: 4, notes: 'Level layers and a soft crumb.', pictures: [PICTURES.cake] },
  { recipe: LEMON_CAKE, daysAgo: 64, rating: 3, minutes: { Bake: 34 }, notes: 'Dry at the edges.' },
  { recipe: LEMON_CAKE, daysAgo: 120, rating: 3, grams: { Sugar: 250 }, texts: ['Yoghurt for the buttermilk'] },
  { recipe: RYE, daysAgo: 35, rating: 3, grams: { Water: 450 }, notes: 'Cut it too soon.', pictures: [PICTURES.ryeLoaf] },
  { recipe: RYE, daysAgo: 71, rating: 4 },
  { recipe: RYE, daysAgo: 106, rating: 2, minutes: { Proof: 120 }, notes: 'A brick.' },
];

/** Adds four recipes and sixteen bakes, dated back from today. */
export async function loadSampleJournal(
  database: Database,
  photoStorage: PhotoStorage,
): Promise<void> {
  const bakes: Bake[] = [];
  for (const [index, { recipe, daysAgo, pictures = [], ...fields }] of SAMPLE_BAKES.entries()) {
    const photos = [];
    for (const [pictureIndex, picture] of pictures.entries()) {
      const photo = buildPhoto(buildSampleId(3, index * 10 + pictureIndex));
      const asset = await Asset.fromModule(picture).downloadAsync();
      await photoStorage.importPhoto(asset.localUri ?? asset.uri, photo.localUri);
      photos.push(photo);
    }
    const bakedAt = toCalendarDay(dayjs().subtract(daysAgo, 'day').toDate());
    bakes.push(buildBake(recipe, { ...fields, id: buildSampleId(2, index + 1), bakedAt, photos }));
  }
  await database.runTransaction(async (transaction) => {
    await writeRecipes(transaction, SAMPLE_RECIPES);
    await writeBakes(transaction, bakes);
  });
}
