import { BackupFileError } from '../errors';
import { LINE_LIMIT_MB } from './format';

/** `text` is null if the bytes are not UTF-8. Only a file's last line can be `unfinished`. */
export type Line = { readonly number: number; readonly text: string | null; readonly unfinished: boolean };

const LINE_FEED = 10;

function join(parts: readonly Uint8Array[], length: number): Uint8Array {
  if (parts.length === 1) return parts[0];
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

/** The lines that each chunk completes, blank ones left out. The decoder drops a byte-order mark. */
export async function* readLines(chunks: AsyncIterable<Uint8Array>) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let number = 1;
  let parts: Uint8Array[] = [];
  let length = 0;
  let bytesRead = 0;

  function collect(part: Uint8Array): void {
    parts.push(part);
    length += part.length;
    if (length > LINE_LIMIT_MB * 2 ** 20) throw new BackupFileError(number, `a record is over ${LINE_LIMIT_MB} MB.`);
  }

  function decode(): string | null {
    try {
      return decoder.decode(join(parts, length)).trim();
    } catch {
      return null;
    }
  }

  function endLine(unfinished: boolean): Line[] {
    const line = { number, text: decode(), unfinished };
    number += 1;
    parts = [];
    length = 0;
    return line.text === '' ? [] : [line];
  }

  for await (const chunk of chunks) {
    const lines: Line[] = [];
    let start = 0;
    for (let end = chunk.indexOf(LINE_FEED); end >= 0; end = chunk.indexOf(LINE_FEED, start)) {
      collect(chunk.subarray(start, end));
      lines.push(...endLine(false));
      start = end + 1;
    }
    collect(chunk.subarray(start));
    bytesRead += chunk.length;
    yield { lines, bytesRead };
  }
  yield { lines: endLine(true), bytesRead };
}
