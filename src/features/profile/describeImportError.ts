import { t } from '@/i18n';
import { MAX_FILE_MEGABYTES } from '@/lib/journalFile/format';
import { InvalidFileError, InvalidRecordError } from '@/lib/journalFile/problems';

const MAX_QUOTED_LENGTH = 40;

/** Names the cause of a failed file check and, where one is at fault, the record and field. */
export function describeImportError(error: Error): string {
  if (error instanceof InvalidFileError) {
    return t(`profile.import.fileFault.${error.fault}`, { maxMegabytes: MAX_FILE_MEGABYTES });
  }
  if (error instanceof InvalidRecordError) {
    return t('profile.import.recordProblem', {
      record: describeRecord(error),
      fault: t(`profile.import.fieldFault.${error.problem.fault}`, { field: describeField(error) }),
    });
  }
  return t('profile.import.readError');
}

function describeRecord({ problem, recordName }: InvalidRecordError): string {
  const record = t(`profile.import.record.${problem.collection}`, { number: problem.index + 1 });
  if (recordName === null) return record;
  return t('profile.import.namedRecord', { record, name: truncateText(recordName) });
}

function describeField({ problem, fieldValue }: InvalidRecordError): string {
  if (problem.path.length === 0) return t('profile.import.wholeRecord');
  const field = problem.path.map((key) => (typeof key === 'number' ? key + 1 : key)).join(' › ');
  if (fieldValue === undefined || fieldValue === '' || typeof fieldValue === 'object') return field;
  const text = truncateText(String(fieldValue));
  const value = typeof fieldValue === 'string' ? `“${text}”` : text;
  return t('profile.import.fieldWithValue', { field, value });
}

function truncateText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}
