import type { CollectionName } from './format';

type FileFault = 'tooLarge' | 'empty' | 'notUtf8' | 'notExport' | 'incomplete' | 'newerVersion';

export type FieldFault =
  | 'missing'
  | 'invalid'
  | 'outOfRange'
  | 'tooLong'
  | 'invalidId'
  | 'invalidDay'
  | 'invalidTimestamp'
  | 'duplicateId'
  | 'photoOfAnotherBake'
  | 'unknownQuestion';

interface RecordProblem {
  fault: FieldFault;
  collection: CollectionName;
  index: number;
  /** The keys from the record to the field. Empty when the record itself is not an object. */
  path: (string | number)[];
}

export class InvalidFileError extends Error {
  constructor(readonly fault: FileFault) {
    super(`Journal file rejected: ${fault}`);
  }
}

export class InvalidRecordError extends Error {
  /** The recipe name of a recipe or a bake, when the record has one. */
  readonly recordName: string | null;
  readonly fieldValue: unknown;

  constructor(
    record: unknown,
    readonly problem: RecordProblem,
  ) {
    const { collection, index, path, fault } = problem;
    super(`Journal record rejected at ${[collection, index, ...path].join('.')}: ${fault}`);
    const name = readPath(record, ['name']) ?? readPath(record, ['snapshot', 'name']);
    this.recordName = typeof name === 'string' && name !== '' ? name : null;
    this.fieldValue = readPath(record, path);
  }
}

function readPath(record: unknown, path: RecordProblem['path']): unknown {
  return path.reduce((value, key) => (value as Record<string, unknown> | null)?.[key], record);
}
