import { z } from 'zod';
import { BackupFileError } from '../errors';
import { parseJson } from '../parseJson';
import { HEADER, RECORD_SCHEMAS, type BackupRecord, type RecordKind } from './format';
import { isCrowded } from './isCrowded';
import type { Line } from './readLines';

const KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];
const CUT_OFF = 'the file is cut off. Copy or make the backup again.';
const FOREIGN = 'this is not a backup made by this app.';
const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

const headerSchema = z.object({ format: z.literal(HEADER.format), version: z.int().positive() });

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'is missing';
  if (issue.code === 'invalid_type') return `must be ${TYPE_NAMES[issue.expected]}`;
  return issue.code === 'invalid_value' ? `must be ${issue.values.join(' or ')}` : 'is out of range';
}

function checkHeader({ number, text, unfinished }: Line): void {
  if (text === null) throw new BackupFileError(number, `${FOREIGN} Backups are UTF-8 text.`);
  const { data: header } = headerSchema.safeParse(!isCrowded(text) && parseJson(text));
  if (!header)
    throw new BackupFileError(
      number,
      unfinished && JSON.stringify(HEADER).startsWith(text.replace(/\d$/, '')) ? CUT_OFF : FOREIGN,
    );
  if (header.version > HEADER.version) {
    throw new BackupFileError(number, 'a newer version of the app made this backup. Update the app to restore it.');
  }
}

function parseRecord({ number, text, unfinished }: Line): BackupRecord {
  if (text && isCrowded(text)) throw new BackupFileError(number, 'this line is damaged: it is mostly empty values.');
  const json = text === null ? undefined : parseJson(text);
  if (json === undefined) {
    throw new BackupFileError(
      number,
      unfinished ? CUT_OFF : `this line is damaged: it is not ${text ? 'JSON' : 'UTF-8'}.`,
    );
  }
  const fields: Record<string, unknown> = Object(json);
  // An unknown field beside a record may share a name with a kind, but is no object.
  const kind = KINDS.find(
    (name) => typeof fields[name] === (name === 'end' ? 'number' : 'object') && fields[name] !== null,
  );
  if (!kind) throw new BackupFileError(number, 'this is not a folder, a note, a board or an item.');
  const { data: value, error } = RECORD_SCHEMAS[kind].safeParse(fields[kind], { error: describeIssue });
  if (!error) return { kind, value } as BackupRecord;
  const [{ path, message }] = error.issues;
  throw new BackupFileError(
    number,
    `${path.length > 0 ? `the ${kind}'s ${path.join('.')}` : `the ${kind}`} ${message}.`,
  );
}

/** Checks a file's lines in order: each by itself, and against the lines before it. */
export function createRecordReader() {
  const ids = { folder: new Set<string>(), note: new Set<string>(), board: new Set<string>() };
  const itemIds = new Map<string, Set<string>>();
  let place: 'start' | 'records' | 'end' = 'start';
  let count = 0;
  let lastLine = 1;

  function misfit({ kind, value }: BackupRecord): string | null {
    if (kind === 'preferences') return null;
    if (kind === 'end') {
      return value === count
        ? null
        : `the file should hold ${value} records but holds ${count}, so part of it is lost or changed.`;
    }
    if (kind === 'note' && value.folderId !== null && !ids.folder.has(value.folderId)) {
      return "the note's folder does not come before it.";
    }
    const taken = kind === 'item' ? itemIds.get(value.boardId) : ids[kind];
    if (!taken) return "the item's board does not come before it.";
    if (taken.has(value.id)) return `an earlier ${kind} has the same id.`;
    taken.add(value.id);
    if (kind === 'board') itemIds.set(value.id, new Set());
    return null;
  }

  return {
    /** Null for the header. */
    read(line: Line): BackupRecord | null {
      lastLine = line.number;
      if (place === 'end') throw new BackupFileError(line.number, 'there is more after the end of the backup.');
      if (place === 'start') {
        checkHeader(line);
        place = 'records';
        return null;
      }
      const record = parseRecord(line);
      const problem = misfit(record);
      if (problem) throw new BackupFileError(line.number, problem);
      if (record.kind === 'end') place = 'end';
      count += 1;
      return record;
    },

    finish(): void {
      if (place !== 'end') throw new BackupFileError(lastLine, place === 'start' ? 'the file is empty.' : CUT_OFF);
    },
  };
}
