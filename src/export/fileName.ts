import { graphemeSegments } from 'unicode-segmenter/grapheme';

/** File systems allow 255 bytes; this leaves room for an extension and a " (2)". */
const NAME_BYTE_LIMIT = 150;

const UNSAFE = /[\0-\x1f\x7f-\x9f/\\:*?"<>|%#[\]{}^`\u202A-\u202E\u2066-\u2069]|\p{Cs}/gu;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

// iOS stores names decomposed, which takes more bytes.
const storedBytes = (text: string) => new TextEncoder().encode(text.normalize('NFD')).length;
const trimEdges = (text: string) => text.replace(/^[\s.]+|[\s.]+$/g, '');

/** A title as a file name, without extension, that phones, computers and mail programs all accept. */
export function safeFileName(title: string) {
  const cleaned = trimEdges(title.replace(/[/\\]/g, '-').replace(UNSAFE, ' ').replace(/\s+/g, ' '));
  let name = '';
  for (const { segment } of graphemeSegments(cleaned)) {
    if (storedBytes(name + segment) > NAME_BYTE_LIMIT) break;
    name += segment;
  }
  return trimEdges(name).replace(RESERVED_ON_WINDOWS, '$1_') || 'Untitled';
}
