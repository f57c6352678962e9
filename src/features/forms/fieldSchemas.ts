import { z } from 'zod/v3';

import type { FieldResult } from './fieldReaders';

export const durationTextSchema = z.object({ hours: z.string(), minutes: z.string() });

/**
 * For use in a zod transform: returns the result's value, or adds its error as an issue at
 * `path`. zod discards the transform's output once there is an issue.
 */
export function unwrapField<Value>(
  result: FieldResult<Value>,
  context: z.RefinementCtx,
  path: (string | number)[],
): Value {
  if (result.error === undefined) return result.value;
  context.addIssue({ code: 'custom', message: result.error, path });
  return z.NEVER;
}
