import { t } from '@/i18n';
import {
  computeDelta,
  selectLargestChanges,
  type BakeComparison,
  type Change,
  type IngredientRow,
  type OvenRow,
  type SideRole,
  type StageRow,
} from '@/lib/compare';
import type { Formatter } from '@/lib/format';

const SENTENCE_CHANGE_COUNT = 3;
const MAX_QUOTED_LENGTH = 40;
// A longer stage name is usually an instruction ("Brown the butter"), which needs quotes.
const MAX_UNQUOTED_WORD_COUNT = 2;

/** States the largest changes in one sentence, and never a cause. */
export function buildAnswerSentence(
  comparison: BakeComparison,
  targetRole: SideRole,
  formatter: Formatter,
): string {
  const phrases = selectLargestChanges(comparison, SENTENCE_CHANGE_COUNT).map((change) =>
    buildPhrase(change, comparison.batchFactor, formatter),
  );
  const last = phrases.pop();
  if (last === undefined) return t('compare.sentence.none');

  const subject = t(`compare.sentence.subject.${targetRole}`);
  if (phrases.length === 0) return t('compare.sentence.one', { subject, changes: last });
  return t('compare.sentence.several', {
    subject: subject.charAt(0).toUpperCase() + subject.slice(1),
    changes: t('compare.sentence.list', { first: phrases.join(', '), last }),
  });
}

function buildPhrase(change: Change, batchFactor: number, formatter: Formatter): string {
  switch (change.kind) {
    case 'batch':
      return t('compare.sentence.batch', { factor: formatter.formatNumber(change.factor, 2) });
    case 'ingredient':
      return buildIngredientPhrase(change, batchFactor, formatter);
    case 'oven':
      return buildOvenPhrase(change);
    case 'stage':
      return buildStagePhrase(change);
    case 'modification': {
      const key = change.status === 'added' ? 'addedModification' : 'removedModification';
      return t(`compare.sentence.${key}`, { text: truncateText(change.name) });
    }
  }
}

function buildIngredientPhrase(
  row: IngredientRow,
  batchFactor: number,
  formatter: Formatter,
): string {
  const name = toMidSentenceName(row.name);
  if (row.status === 'removed') return t('compare.sentence.without', { name });

  const delta = computeDelta(row, batchFactor);
  const grams = formatter.formatGrams(Math.abs(delta));
  if (row.status === 'added') return t('compare.sentence.addedIngredient', { name, grams });
  if (batchFactor !== 1) {
    return t(`compare.sentence.${delta > 0 ? 'largerShare' : 'smallerShare'}`, { name });
  }
  return t(`compare.sentence.${delta > 0 ? 'moreGrams' : 'lessGrams'}`, { name, grams });
}

function buildOvenPhrase(row: OvenRow): string {
  if (row.status === 'added') return t('compare.sentence.addedOven');
  if (row.status === 'removed') return t('compare.sentence.removedOven');
  return t(`compare.sentence.${computeDelta(row, 1) > 0 ? 'hotterOven' : 'coolerOven'}`);
}

function buildStagePhrase(row: StageRow): string {
  const name =
    row.name.split(' ').length > MAX_UNQUOTED_WORD_COUNT
      ? t('compare.sentence.quotedStage', { name: truncateText(row.name) })
      : toMidSentenceName(row.name);
  if (!row.values.target) return t('compare.sentence.without', { name });
  if (!row.values.baseline) return t('compare.sentence.addedStage', { name });
  const key = row.values.target > row.values.baseline ? 'longerStage' : 'shorterStage';
  return t(`compare.sentence.${key}`, { name });
}

/** "Water" becomes "water"; a name with further capitals, such as "AP flour", stays as typed. */
function toMidSentenceName(name: string): string {
  const hasFurtherCapitals = name.slice(1) !== name.slice(1).toLowerCase();
  return truncateText(hasFurtherCapitals ? name : name.toLowerCase());
}

function truncateText(text: string): string {
  const characters = [...text];
  if (characters.length <= MAX_QUOTED_LENGTH) return text;
  const wholeWords = characters
    .slice(0, MAX_QUOTED_LENGTH)
    .join('')
    .replace(/\s+\S*$/, '');
  return `${wholeWords}…`;
}
