import type { FileType } from './types';

export const FILE_TYPES: Record<FileType, { mimeType: string; UTI: string }> = {
  png: { mimeType: 'image/png', UTI: 'public.png' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  svg: { mimeType: 'image/svg+xml', UTI: 'public.svg-image' },
  txt: { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' },
  // Android knows no type for JSON Lines, and would add the extension of any other type to the name.
  jsonl: { mimeType: 'application/octet-stream', UTI: 'public.data' },
};
