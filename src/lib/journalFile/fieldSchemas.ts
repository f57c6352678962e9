import { datetimeRegex, z } from 'zod/v3';

import type { NumberRange } from '../limits';
import type { FieldFault } from './problems';

/** Each issue's message is a FieldFault, from this function or from `mapIssueToFault`. */
export function toIssueMessage(fault: FieldFault): { message: FieldFault } {
  return { message: fault };
}

export const mapIssueToFault: z.ZodErrorMap = (issue, { data }) => {
  if (data === undefined) return toIssueMessage('missing');
  if (issue.code === 'too_big')
    return toIssueMessage(issue.type === 'number' ? 'outOfRange' : 'tooLong');
  if (issue.code === 'too_small') {
    return toIssueMessage(issue.type === 'number' ? 'outOfRange' : 'missing');
  }
  return toIssueMessage('invalid');
};

export function buildIntegerSchema(range: NumberRange): z.ZodNumber {
  return z.number().int().min(range.min).max(range.max);
}

export function checkUniqueIds(items: { id: string }[], context: z.RefinementCtx): void {
  const seenIds = new Set<string>();
  items.forEach(({ id }, index) => {
    if (seenIds.has(id)) {
      context.addIssue({ code: 'custom', path: [index, 'id'], ...toIssueMessage('duplicateId') });
    }
    seenIds.add(id);
  });
}

export const idSchema = z.string().uuid(toIssueMessage('invalidId')).toLowerCase();

const TIMESTAMP_PATTERN = datetimeRegex({ offset: true });

// The merge compares timestamps as text, so each is converted to the spelling of toISOString.
export const timestampSchema = z.string().transform((text, context) => {
  // Date requires the T between day and time, and the colon in an offset.
  const isoText = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  const time = TIMESTAMP_PATTERN.test(isoText) ? Date.parse(isoText) : NaN;
  if (!Number.isNaN(time)) return new Date(time).toISOString();
  context.addIssue({ code: 'custom', ...toIssueMessage('invalidTimestamp') });
  return z.NEVER;
});
