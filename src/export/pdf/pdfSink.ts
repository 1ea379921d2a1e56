import { colord } from 'colord';
import type { Coat } from '@/model/ink';
import { decimals, type ByteWriter } from '../vector/byteWriter';
import { SUBPIXELS } from '../vector/contours';
import type { VectorSink } from '../vector/traceItems';
import type { Resources } from './resources';

/** The origin follows the ink once that is this many steps away, which keeps most numbers to three digits. */
const ORIGIN_REACH = 200;

export function pdfColor(color: string) {
  const { r, g, b } = colord(color).toRgb();
  return [r, g, b].map((channel) => (channel / 255).toFixed(4)).join(' ');
}

/** Writes drawing operators, and only those settings that have changed. */
export function createPdfSink(out: ByteWriter, resources: Resources): VectorSink {
  let inUse: Coat | null = null;
  let lineWidth = 0;
  let originX = 0;
  let originY = 0;

  function takeUp(coat: Coat) {
    if (coat.color !== inUse?.color) out.text(`${pdfColor(coat.color)} RG ${pdfColor(coat.color)} rg\n`);
    if (coat.alpha !== inUse?.alpha || coat.blend !== inUse.blend) out.text(`${resources.blending(coat)} gs\n`);
    inUse = coat;
  }

  return {
    mark({ coat, width, lines }) {
      if (lines.length === 0) return;
      takeUp(coat);
      if (width !== null && width !== lineWidth) out.text(`${(lineWidth = width)} w `);
      const [x, y] = lines[0];
      if (Math.abs(x - originX) > ORIGIN_REACH || Math.abs(y - originY) > ORIGIN_REACH) {
        out.text(`1 0 0 1 ${x - originX} ${y - originY} cm `);
        originX = x;
        originY = y;
      }
      for (const line of lines) {
        for (let i = 0; i < line.length; i += 2) {
          out.integer(line[i] - originX);
          out.integer(line[i + 1] - originY);
          out.text(i === 0 ? 'm ' : 'l ');
        }
      }
      out.text(width === null ? 'f\n' : 'S\n');
    },

    *glyphs({ blots, pictures }, at, coat) {
      takeUp(coat);
      out.text(`q ${decimals(at.scale, 0, 0, at.scale, at.x - originX, at.y - originY)} cm\n`);
      for (const { x, y, loops } of blots) {
        out.text(`q 1 0 0 1 ${x * SUBPIXELS} ${y * SUBPIXELS} cm${yield* resources.glyph(loops)} Do Q\n`);
      }
      for (const picture of pictures) {
        const { x, y, w, h } = picture;
        const place = [w, 0, 0, -h, x, y + h].map((pixels) => pixels * SUBPIXELS).join(' ');
        out.text(`q ${place} cm${yield* resources.picture(picture)} Do Q\n`);
      }
      out.text('Q\n');
    },
  };
}
