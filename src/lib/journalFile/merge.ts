import type { AdvisorMessage } from '../advisor';
import type { Bake } from '../bake';
import type { CollectionName, Journal } from './format';
import { InvalidRecordError } from './problems';

/** What a merge needs to know of the stored journal. Each map is keyed by record id. */
export interface StoredIndex {
  recipeUpdateTimes: Map<string, string>;
  bakeUpdateTimes: Map<string, string>;
  unlinkedBakeIds: Set<string>;
  photoBakeIds: Map<string, string>;
  advisorMessageIds: Set<string>;
  answeredQuestionIds: Set<string>;
}

export type MergeAction = 'add' | 'update' | 'skip';
export type MergeCounts = Record<CollectionName, Record<MergeAction, number>>;

interface MergePlan {
  /** The records to add or update. */
  changes: Journal;
  counts: MergeCounts;
}

/** Throws InvalidRecordError when two bakes would share a photo id. */
export function planMerge(journal: Journal, stored: StoredIndex): MergePlan {
  checkPhotoOwners(journal.bakes, stored.photoBakeIds);

  const recipeIds = new Set([
    ...stored.recipeUpdateTimes.keys(),
    ...journal.recipes.map((recipe) => recipe.id),
  ]);

  function chooseBakeAction(bake: Bake): MergeAction {
    const storedUpdateTime = stored.bakeUpdateTimes.get(bake.id);
    // Deleting a recipe unlinks its bakes without changing their updatedAt.
    const restoresLink =
      storedUpdateTime === bake.updatedAt &&
      stored.unlinkedBakeIds.has(bake.id) &&
      bake.recipeId !== null &&
      recipeIds.has(bake.recipeId);
    return restoresLink ? 'update' : chooseAction(bake.updatedAt, storedUpdateTime);
  }

  const recipes = planCollection(journal.recipes, (recipe) =>
    chooseAction(recipe.updatedAt, stored.recipeUpdateTimes.get(recipe.id)),
  );
  const bakes = planCollection(journal.bakes, chooseBakeAction);
  const messages = planCollection(journal.advisorMessages, (message) =>
    chooseMessageAction(message, stored),
  );
  return {
    changes: { recipes: recipes.changes, bakes: bakes.changes, advisorMessages: messages.changes },
    counts: { recipes: recipes.counts, bakes: bakes.counts, advisorMessages: messages.counts },
  };
}

function chooseAction(fileUpdateTime: string, storedUpdateTime: string | undefined): MergeAction {
  if (storedUpdateTime === undefined) return 'add';
  return fileUpdateTime > storedUpdateTime ? 'update' : 'skip';
}

/** A message is never edited, and a question that has a reply keeps it. */
function chooseMessageAction({ id, questionId }: AdvisorMessage, stored: StoredIndex): MergeAction {
  const isAnswered = questionId !== null && stored.answeredQuestionIds.has(questionId);
  return isAnswered || stored.advisorMessageIds.has(id) ? 'skip' : 'add';
}

function planCollection<Item>(
  records: Item[],
  chooseRecordAction: (record: Item) => MergeAction,
): { changes: Item[]; counts: Record<MergeAction, number> } {
  const changes: Item[] = [];
  const counts = { add: 0, update: 0, skip: 0 };
  for (const record of records) {
    const action = chooseRecordAction(record);
    counts[action] += 1;
    if (action !== 'skip') changes.push(record);
  }
  return { changes, counts };
}

function checkPhotoOwners(bakes: Bake[], storedPhotoBakeIds: Map<string, string>): void {
  const photoBakeIds = new Map(storedPhotoBakeIds);
  for (const [index, bake] of bakes.entries()) {
    for (const [photoIndex, photo] of bake.photos.entries()) {
      if ((photoBakeIds.get(photo.id) ?? bake.id) !== bake.id) {
        throw new InvalidRecordError(bake, {
          fault: 'photoOfAnotherBake',
          collection: 'bakes',
          index,
          path: ['photos', photoIndex, 'id'],
        });
      }
      photoBakeIds.set(photo.id, bake.id);
    }
  }
}
