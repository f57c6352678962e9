import { buildBake, buildPhoto, buildRecipe } from '@dev/sample/builders';
import { buildFileText, EXPORT_V1_TEXT, parseFileText } from '@test/journalFile';

import { createId } from '../ids';
import { parseJournalFile } from './parse';

const recipe = buildRecipe();
const [flour] = recipe.ingredients;
const bake = buildBake(recipe);
const question = {
  id: createId(),
  role: 'user',
  text: 'Why is it flat?',
  bakeId: null,
  questionId: null,
  createdAt: recipe.createdAt,
};

function buildReply(questionId: string) {
  return { ...question, id: createId(), role: 'advisor', questionId };
}

function matchFault(fault: string) {
  return expect.objectContaining({ fault });
}

function matchProblem(problem: object) {
  return expect.objectContaining({ problem: expect.objectContaining(problem) });
}

describe('the file', () => {
  test.each([
    ['a byte-order mark', `\uFEFF${EXPORT_V1_TEXT}`],
    ['CRLF line endings', EXPORT_V1_TEXT.replaceAll('\n', '\r\n')],
    ['no whitespace', JSON.stringify(JSON.parse(EXPORT_V1_TEXT))],
    ['escaped characters', EXPORT_V1_TEXT.replaceAll('ø', '\\u00f8')],
    ['unknown fields', EXPORT_V1_TEXT.replaceAll('"rating"', '"mood": 1, "rating"')],
  ])('gives the same journal with %s', (_, text) => {
    expect(parseFileText(text)).toEqual(parseFileText(EXPORT_V1_TEXT));
  });

  test.each([
    ['no content', '', 'empty'],
    ['a spreadsheet', 'name,grams\nFlour,500', 'notExport'],
    ['another app’s JSON', '{"recipes": []}', 'notExport'],
    ['a JSON null', 'null', 'notExport'],
    ['half an export', EXPORT_V1_TEXT.slice(0, 2000), 'incomplete'],
    ['no list of bakes', buildFileText({ bakes: undefined }), 'incomplete'],
    ['a newer version', '{"format": "crumbnote-journal", "version": 2}', 'newerVersion'],
  ])('is rejected with %s', (_, text, fault) => {
    expect(() => parseFileText(text)).toThrow(matchFault(fault));
  });

  test('is incomplete when it is truncated inside a character', () => {
    const bytes = Buffer.from(EXPORT_V1_TEXT);
    const truncatedBytes = bytes.subarray(0, bytes.indexOf('ø') + 1);
    expect(() => parseJournalFile(truncatedBytes)).toThrow(matchFault('incomplete'));
  });

  test.each(['latin1', 'utf16le'] as const)('is rejected in %s', (encoding) => {
    const bytes = Buffer.from(EXPORT_V1_TEXT, encoding);
    expect(() => parseJournalFile(bytes)).toThrow(matchFault('notUtf8'));
  });
});

describe('a recipe', () => {
  test.each([
    [{ id: '1' }, 'invalidId', ['id']],
    [{ name: '' }, 'missing', ['name']],
    [{ name: 'a'.repeat(81) }, 'tooLong', ['name']],
    [{ name: '\0Rye' }, 'invalid', ['name']],
    [{ ingredients: [{ ...flour, name: '\0' }] }, 'invalid', ['ingredients', 0, 'name']],
    [{ category: undefined }, 'missing', ['category']],
    [{ category: 'soup' }, 'invalid', ['category']],
    [{ ovenTemp: 450 }, 'outOfRange', ['ovenTemp']],
    [{ ingredients: [] }, 'missing', ['ingredients']],
    [{ ingredients: [{ ...flour, grams: 0 }] }, 'outOfRange', ['ingredients', 0, 'grams']],
    [{ ingredients: [{ ...flour, grams: '500' }] }, 'invalid', ['ingredients', 0, 'grams']],
    [{ ingredients: [flour, flour] }, 'duplicateId', ['ingredients', 1, 'id']],
    [{ updatedAt: '2026-02-30T09:00:00Z' }, 'invalidTimestamp', ['updatedAt']],
    [{ updatedAt: '2026-01-01T09:00:00' }, 'invalidTimestamp', ['updatedAt']],
    [{ updatedAt: '2026-01-01T09:00:00+99:00' }, 'invalidTimestamp', ['updatedAt']],
  ])('with %j is rejected as %s', (fields, fault, path) => {
    const text = buildFileText({ recipes: [{ ...recipe, ...fields }] });
    expect(() => parseFileText(text)).toThrow(matchProblem({ fault, path }));
  });

  test.each([
    '2026-01-01T09:00:00Z',
    '2026-01-01T09:00Z',
    '2026-01-01 09:00:00Z',
    '2026-01-01T09:00:00.000000Z',
    '2026-01-01T10:00:00+01:00',
    '2026-01-01T02:00:00-0700',
  ])('has the timestamp %s converted to UTC milliseconds', (updatedAt) => {
    const { recipes } = parseFileText(buildFileText({ recipes: [{ ...recipe, updatedAt }] }));
    expect(recipes[0].updatedAt).toBe('2026-01-01T09:00:00.000Z');
  });

  test('is rejected when its id repeats in upper case', () => {
    const text = buildFileText({ recipes: [recipe, { ...recipe, id: recipe.id.toUpperCase() }] });
    expect(() => parseFileText(text)).toThrow(matchProblem({ fault: 'duplicateId', index: 1 }));
  });
});

describe('a bake', () => {
  const photo = buildPhoto();

  test.each([
    [{ rating: 6 }, 'outOfRange', ['rating']],
    [{ rating: 3.5 }, 'invalid', ['rating']],
    [{ bakedAt: '2027-02-29' }, 'invalidDay', ['bakedAt']],
    [{ bakedAt: '01/02/2027' }, 'invalidDay', ['bakedAt']],
    [{ actualOvenTemp: 20 }, 'outOfRange', ['actualOvenTemp']],
    [{ snapshot: { ...bake.snapshot, ovenTemp: 20 } }, 'outOfRange', ['snapshot', 'ovenTemp']],
    [{ snapshot: undefined }, 'missing', ['snapshot']],
    [{ modifications: [{ kind: 'magic' }] }, 'invalid', ['modifications', 0, 'kind']],
    [{ photos: [{ ...photo, id: '../crumbnote' }] }, 'invalidId', ['photos', 0, 'id']],
    [{ photos: [photo, photo] }, 'duplicateId', ['photos', 1, 'id']],
    [{ photos: Array.from({ length: 7 }, () => buildPhoto()) }, 'tooLong', ['photos']],
  ])('with invalid fields (case %#) is rejected', (fields, fault, path) => {
    const text = buildFileText({ bakes: [{ ...bake, ...fields }] });
    expect(() => parseFileText(text)).toThrow(matchProblem({ fault, path }));
  });

  test('has its snapshot checked after a valid one of the same recipe', () => {
    const snapshot = { ...bake.snapshot, ingredients: [{ ...flour, grams: -1 }] };
    const text = buildFileText({ bakes: [bake, buildBake(recipe, { snapshot })] });
    expect(() => parseFileText(text)).toThrow(
      matchProblem({
        fault: 'outOfRange',
        index: 1,
        path: ['snapshot', 'ingredients', 0, 'grams'],
      }),
    );
  });

  test('takes the path of a photo from its id', () => {
    const photos = [{ ...photo, localUri: '../SQLite/crumbnote.db' }];
    const { bakes } = parseFileText(buildFileText({ bakes: [{ ...bake, photos }] }));
    expect(bakes[0].photos[0].localUri).toBe(`photos/${photo.id}.jpg`);
  });
});

describe('an advisor reply', () => {
  test('is rejected without its question', () => {
    const text = buildFileText({ advisorMessages: [buildReply(question.id)] });
    expect(() => parseFileText(text)).toThrow(matchProblem({ fault: 'unknownQuestion' }));
  });

  test('is rejected when its question has another reply', () => {
    const advisorMessages = [question, buildReply(question.id), buildReply(question.id)];
    expect(() => parseFileText(buildFileText({ advisorMessages }))).toThrow(
      matchProblem({ fault: 'unknownQuestion', index: 2 }),
    );
  });
});
