import createBidi, { type Bidi } from 'bidi-js';
import { measureText } from '@/render/text';
import type { Work } from '@/utils/tasks';
import { decimals } from '../vector/byteWriter';
import type { PlacedLine } from '../vector/placedLines';
import { chunksOf, hex, utf16Hex, type PdfFile } from './pdfFile';

/** The characters of one font, by their codes. Widths are in thousandths of an em. */
type Font = Map<string, { readonly code: number; readonly width: number }>;

const CODES_IN_FONT = 256;
/** Readers end a word at a narrower character. */
const NARROWEST = 280;
/** After a wider one, pdf.js parts the last vowel of an Arabic word from it. */
const SPACE_BEFORE_MARK = 90;
const MARK = /\p{Mn}/u;
/** Readers judge the size of such a font by its first character, which they take for half an em. */
const newFont = (): Font => new Map([['\uFFFD', { code: 0, width: 500 }]]);

let bidi: Bidi | undefined;

/** From left to right. Readers put right-to-left words back in order by themselves. */
function visualOrder({ text, isRightToLeft }: PlacedLine): string[] {
  // Readers would drop a plain hyphen at the end, and join the words on its two sides.
  const characters = [...text.replace(/-$/, '\u2010')];
  // Readers take every letter beyond the first 65,536 for a left-to-right one.
  const units = text.replace(/[^\0-\uFFFF]/gu, (pair) => (/\p{L}/u.test(pair) ? 'a' : '*'));
  bidi ??= createBidi();
  const levels = bidi.getEmbeddingLevels(units, isRightToLeft ? 'rtl' : 'ltr');
  const visual = bidi.getReorderedIndices(units, levels).map((index) => characters[index]);
  // A mark has no direction of its own, so at the far left it needs a right-to-left sign to stay with its word.
  return MARK.test(visual[0]) ? ['\u200F', ...visual] : visual;
}

function widthOf(character: string) {
  if (MARK.test(character)) return NARROWEST;
  const { width } = measureText({ text: character, fontSize: 1000, wrap: 10, isCentered: false });
  return Math.max(NARROWEST, Math.round(width));
}

function unicodeMap(font: Font) {
  const pairs = Array.from(
    font,
    ([character, { code }]) => `1 beginbfchar <${hex(code, 2)}> <${utf16Hex(character)}> endbfchar`,
  );
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo <</Registry (Adobe) /Ordering (UCS) /Supplement 0>> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
${pairs.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;
}

/** Text to search and copy, lying over the traced glyphs, in fonts whose every character is blank. */
export function createHiddenText(file: PdfFile) {
  const fonts: Font[] = [];

  /** A line stays in one font if it can, since readers reorder the pieces of a line one by one. */
  function fontWithRoomFor(characters: readonly string[]) {
    const last = fonts.at(-1);
    const fits =
      last && last.size + new Set(characters.filter((character) => !last.has(character))).size <= CODES_IN_FONT;
    if (!fits) fonts.push(newFont());
    return fonts.length - 1;
  }

  return {
    *operatorsFor(line: PlacedLine, pageHeight: number): Work<string> {
      const waiting = visualOrder(line);
      let shown = '';
      let ems = 0;
      while (waiting.length > 0) {
        const characters = waiting.splice(0, CODES_IN_FONT - 1);
        const number = fontWithRoomFor(characters);
        const font = fonts[number];
        shown += `/F${number} ${decimals(line.fontSize)} Tf [<`;
        for (const [index, character] of characters.entries()) {
          const glyph = font.get(character) ?? { code: font.size, width: widthOf(character) };
          font.set(character, glyph);
          const space = characters[index - 1] === ' ' && MARK.test(character) && font.get(' ');
          const stepBack = space ? space.width - SPACE_BEFORE_MARK : 0;
          shown += (stepBack ? `>${stepBack}<` : '') + hex(glyph.code, 2);
          ems += (glyph.width - stepBack) / 1000;
          yield;
        }
        shown += '>] TJ ';
      }
      const stretch = line.width / (ems * line.fontSize);
      return `BT 3 Tr ${decimals(stretch, 0, 0, 1, line.x, pageHeight - line.y)} Tm ${shown}ET\n`;
    },

    /** Gives the entry for the pages' resources. */
    *writeFonts(): Work<string> {
      const blank = yield* file.stream('', chunksOf('0 0 d0'));
      let entries = '';
      for (const [number, font] of fonts.entries()) {
        const widths = Array.from(font.values(), ({ width }) => width);
        entries += `/F${number} ${file.dictionary(
          `/Type/Font/Subtype/Type3/FontBBox[0 -250 1000 900]/FontMatrix[.001 0 0 .001 0 0]/CharProcs<</blank ${blank}>>` +
            `/Encoding<</Differences[0${'/blank'.repeat(font.size)}]>>/FirstChar 0/LastChar ${font.size - 1}` +
            `/Widths[${widths.join(' ')}]/ToUnicode ${yield* file.stream('', chunksOf(unicodeMap(font)))}`,
        )}`;
      }
      return `/Font<<${entries}>>`;
    },
  };
}

export type HiddenText = ReturnType<typeof createHiddenText>;
