import type { AdvisorMessage } from '../advisor';
import type { Bake } from '../bake';
import { toCalendarDay } from '../calendar';
import type { Recipe } from '../recipe';

export const FORMAT_NAME = 'crumbnote-journal';
export const FORMAT_VERSION = 1;

export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_FILE_MEGABYTES = 100;

/** The records of an export file. docs/export-format.md describes their fields. */
export interface Journal {
  recipes: Recipe[];
  bakes: Bake[];
  advisorMessages: AdvisorMessage[];
}

export const COLLECTION_NAMES = ['recipes', 'bakes', 'advisorMessages'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** For each collection, batches of JSON objects that are joined by RECORD_SEPARATOR. */
export type SerializedJournal = Record<CollectionName, string[]>;
export const RECORD_SEPARATOR = ',\n';

export function buildFileName(exportTime: number): string {
  return `crumbnote-${toCalendarDay(exportTime)}.json`;
}

/** Returns the file as consecutive pieces of text, with one record a line. */
export function buildFileChunks(journal: SerializedJournal, exportTime: number): string[] {
  const exportedAt = new Date(exportTime).toISOString();
  return [
    `{\n"format":"${FORMAT_NAME}",\n"version":${FORMAT_VERSION},\n"exportedAt":"${exportedAt}"`,
    ...COLLECTION_NAMES.flatMap((name) => [
      `,\n"${name}":[\n`,
      ...journal[name].flatMap((batch, index) => (index > 0 ? [RECORD_SEPARATOR, batch] : [batch])),
      '\n]',
    ]),
    '\n}\n',
  ];
}

/** Returns the size of the UTF-8 file that `chunks` make. */
export function countFileBytes(chunks: string[]): number {
  const encoder = new TextEncoder();
  return chunks.reduce((byteCount, chunk) => byteCount + encoder.encode(chunk).length, 0);
}
