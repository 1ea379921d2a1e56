import { Zlib } from 'fflate';
import type { Report, Work } from '@/utils/tasks';
import { createByteWriter } from '../vector/byteWriter';

/** An object's reference, such as "12 0 R". */
export type Ref = string;

export const hex = (value: number, digits: number) => value.toString(16).padStart(digits, '0');

export const utf16Hex = (text: string) =>
  Array.from({ length: text.length }, (_, index) => hex(text.charCodeAt(index), 4)).join('');

/** In hexadecimal, so that no character of it can be read as syntax. */
export const textString = (text: string) => `<feff${utf16Hex(text)}>`;

export const chunksOf = (text: string) => [new TextEncoder().encode(text)];

/** Numbered objects, and the table that says where each lies. */
export function createPdfFile() {
  const out = createByteWriter();
  const offsets: number[] = [];
  // Bytes above 127 tell mail programs that the file is binary.
  out.text('%PDF-1.7\n%ÿÿ\n');

  /** For an object that others point to before it is written. */
  const reserve = (): Ref => `${offsets.push(0)} 0 R`;

  function write(ref: Ref, entries: string, stream?: readonly Uint8Array[]) {
    const number = parseInt(ref, 10);
    offsets[number - 1] = out.length();
    out.text(`${number} 0 obj\n<<${entries}>>\n`);
    if (stream) {
      out.text('stream\n');
      stream.forEach(out.bytes);
      out.text('\nendstream\n');
    }
    out.text('endobj\n');
    return ref;
  }

  return {
    reserve,
    dictionary: (entries: string, ref = reserve()) => write(ref, entries),

    *stream(entries: string, chunks: readonly Uint8Array[], report?: Report): Work<Ref> {
      const packed: Uint8Array[] = [];
      const deflater = new Zlib({ level: 1, mem: 3 }, (chunk) => packed.push(chunk));
      for (const [index, chunk] of chunks.entries()) {
        // Otherwise fflate hoards the first 96 KB, and deflates them in one long step.
        if (index === 1) deflater.flush();
        deflater.push(chunk, index === chunks.length - 1);
        report?.((index + 1) / chunks.length);
        yield;
      }
      const length = packed.reduce((sum, chunk) => sum + chunk.length, 0);
      return write(reserve(), `${entries}/Filter/FlateDecode/Length ${length}`, packed);
    },

    finish(catalog: Ref, info: Ref) {
      const table = out.length();
      out.text(`xref\n0 ${offsets.length + 1}\n0000000000 65535 f \n`);
      for (const offset of offsets) out.text(`${`${offset}`.padStart(10, '0')} 00000 n \n`);
      out.text(`trailer\n<</Size ${offsets.length + 1}/Root ${catalog}/Info ${info}>>\nstartxref\n${table}\n%%EOF\n`);
      return out.finish();
    },
  };
}

export type PdfFile = ReturnType<typeof createPdfFile>;
