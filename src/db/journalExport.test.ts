import { loadLargeJournal } from '@dev/sample/largeJournal';
import { journalArbitrary } from '@test/journalArbitrary';
import { exportFileText, parseFileText, readJournal } from '@test/journalFile';
import { openTestDatabase } from '@test/sqlConnection';
import fc from 'fast-check';

import type { Journal } from '@/lib/journalFile/format';

import { insertAdvisorMessages } from './advisorMessages';
import { writeBakes } from './bakes';
import type { Database } from './database';
import { importJournal } from './journalImport';
import { writeRecipes } from './recipes';
import { countRecords } from './totals';

async function copyThroughFile(source: Database) {
  const target = await openTestDatabase();
  await importJournal(target, parseFileText(await exportFileText(source)));
  return target;
}

function indexRecords({ recipes, bakes, advisorMessages }: Journal) {
  const records = [...recipes, ...bakes, ...advisorMessages];
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

test('export then import gives an equal journal', async () => {
  await fc.assert(
    fc.asyncProperty(journalArbitrary, async (journal) => {
      const source = await openTestDatabase();
      await writeRecipes(source, journal.recipes);
      await writeBakes(source, journal.bakes);
      await insertAdvisorMessages(source, journal.advisorMessages);

      const copiedJournal = await readJournal(await copyThroughFile(source));

      expect(indexRecords(copiedJournal)).toEqual(indexRecords(journal));
    }),
    { seed: 20270110, numRuns: 150 },
  );
});

test('a journal of several batches keeps every record', async () => {
  const source = await openTestDatabase();
  await loadLargeJournal(source, { recipeCount: 501, bakeCount: 2001 });
  expect(await countRecords(await copyThroughFile(source))).toEqual({ recipes: 501, bakes: 2001 });
});
