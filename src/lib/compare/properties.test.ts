import { buildBake, buildRecipe } from '@dev/sample/builders';
import { openTestDatabase } from '@test/sqlConnection';
import fc from 'fast-check';

import { findBake, saveBake } from '@/db/bakes';
import { saveRecipe } from '@/db/recipes';

import { compareBakes, listChanges, toBakeValues } from '.';
import { scaleSetup } from '../bake';
import { INGREDIENT_ROLES } from '../recipe';

const RUN_OPTIONS = { seed: 20270110, numRuns: 500 };

const gramsArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 5000 }),
  fc.integer({ min: 1, max: 2000 }).map((centigrams) => centigrams / 100),
);

function buildRowsArbitrary(fields, minLength) {
  return fc
    .uniqueArray(fc.record({ index: fc.nat(15), ...fields }), {
      selector: (row) => row.index,
      minLength,
    })
    .map((rows) =>
      rows.map(({ index, ...row }) => ({ ...row, id: `id-${index}`, name: `Row ${index}` })),
    );
}

const recipeArbitrary = fc
  .record({
    ovenTemp: fc.option(fc.integer({ min: 120, max: 300 })),
    tempUnit: fc.constantFrom('C', 'F'),
    ingredients: buildRowsArbitrary(
      {
        grams: gramsArbitrary,
        isFlour: fc.boolean(),
        role: fc.constantFrom(null, ...INGREDIENT_ROLES),
      },
      1,
    ),
    stages: buildRowsArbitrary(
      {
        minutes: fc.integer({ min: 1, max: 4320 }),
        kind: fc.constant('other'),
        instruction: fc.constant(''),
      },
      0,
    ),
  })
  .map((fields) => buildRecipe({ ...fields, id: 'recipe' }));

const bakeArbitrary = fc
  .tuple(recipeArbitrary, fc.array(fc.string({ minLength: 1 }), { maxLength: 3 }))
  .map(([recipe, texts]) => buildBake(recipe, { texts }));

function compareBuiltBakes(baseline, target) {
  return compareBakes(toBakeValues(baseline), toBakeValues(target));
}

function listRowStatuses(comparison) {
  return comparison.rows.map((row) => `${row.kind} ${row.name} ${row.status}`).sort();
}

function shuffleRows(bake) {
  const buildPermutationArbitrary = (rows) => fc.shuffledSubarray(rows, { minLength: rows.length });
  return fc
    .record({
      ingredients: buildPermutationArbitrary(bake.snapshot.ingredients),
      stages: buildPermutationArbitrary(bake.snapshot.stages),
    })
    .map((rows) => ({ ...bake, snapshot: { ...bake.snapshot, ...rows } }));
}

test('a bake against itself has no change', () => {
  fc.assert(
    fc.property(bakeArbitrary, (bake) => {
      expect(listChanges(compareBuiltBakes(bake, bake))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

test('reordering distinct rows never matters', () => {
  const bakeAndShuffled = bakeArbitrary.chain((bake) =>
    fc.tuple(fc.constant(bake), shuffleRows(bake)),
  );
  fc.assert(
    fc.property(bakeArbitrary, bakeAndShuffled, (baseline, [target, shuffledTarget]) => {
      expect(listRowStatuses(compareBuiltBakes(baseline, shuffledTarget))).toEqual(
        listRowStatuses(compareBuiltBakes(baseline, target)),
      );
    }),
    RUN_OPTIONS,
  );
});

test('a bake against its own double is only a batch change', () => {
  fc.assert(
    fc.property(bakeArbitrary, (bake) => {
      expect(listChanges(compareBuiltBakes(bake, scaleSetup(bake, 2)))).toMatchObject([
        { kind: 'batch' },
      ]);
    }),
    RUN_OPTIONS,
  );
});

test('a recipe edit never alters the comparison of two past bakes', async () => {
  const database = await openTestDatabase();
  await fc.assert(
    fc.asyncProperty(bakeArbitrary, bakeArbitrary, recipeArbitrary, async (first, second, edit) => {
      await saveRecipe(database, buildRecipe({ ...first.snapshot, id: 'recipe' }));
      await saveBake(database, first);
      await saveBake(database, second);
      await saveRecipe(database, edit);

      const storedComparison = compareBuiltBakes(
        await findBake(database, first.id),
        await findBake(database, second.id),
      );
      expect(storedComparison).toEqual(compareBuiltBakes(first, second));
    }),
    { ...RUN_OPTIONS, numRuns: 100 },
  );
});
