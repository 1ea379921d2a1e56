import type { Coat } from '@/model/ink';
import { decimals, type ByteWriter } from '../vector/byteWriter';
import { SUBPIXELS } from '../vector/contours';
import type { VectorSink } from '../vector/traceItems';

function paintOf({ color, alpha, blend }: Coat, part: 'fill' | 'stroke') {
  const opacity = alpha < 1 ? ` ${part}-opacity="${decimals(alpha)}"` : '';
  return `${part}="${color}"${opacity}${blend === 'normal' ? '' : ` style="mix-blend-mode:${blend}"`}`;
}

export function createSvgSink(out: ByteWriter): VectorSink {
  const ids = new Map<string, string>();

  function writePath(attributes: string, lines: readonly number[][]) {
    out.text(`<path ${attributes} d="`);
    for (const line of lines) {
      for (let i = 0; i < line.length; i++) {
        if (i === 0 || i === 2) out.text(i === 0 ? 'M' : 'l');
        out.integer(i < 2 ? line[i] : line[i] - line[i - 2]);
      }
    }
    out.text('"/>\n');
  }

  /** Each glyph and picture is defined where it is first used. */
  function place(key: string, x: number, y: number, define: (id: string) => void) {
    if (!ids.has(key)) {
      ids.set(key, `g${ids.size}`);
      out.text('<defs>');
      define(`id="${ids.get(key)}"`);
      out.text('</defs>');
    }
    out.text(`<use xlink:href="#${ids.get(key)}" x="${x * SUBPIXELS}" y="${y * SUBPIXELS}"/>`);
  }

  return {
    mark({ coat, width, lines }) {
      if (lines.length === 0) return;
      writePath(width === null ? paintOf(coat, 'fill') : `${paintOf(coat, 'stroke')} stroke-width="${width}"`, lines);
    },

    *glyphs({ blots, pictures }, at, coat) {
      out.text(`<g ${paintOf(coat, 'fill')} transform="matrix(${decimals(at.scale, 0, 0, at.scale, at.x, at.y)})">`);
      for (const { x, y, loops } of blots) {
        place(loops.join(';'), x, y, (id) => writePath(id, loops));
        yield;
      }
      for (const { x, y, w, h, uri } of pictures) {
        const image = `width="${w * SUBPIXELS}" height="${h * SUBPIXELS}" opacity="${decimals(coat.alpha)}" xlink:href="${uri}"`;
        place(image, x, y, (id) => out.text(`<image ${id} ${image}/>`));
        yield;
      }
      out.text('</g>\n');
    },
  };
}
