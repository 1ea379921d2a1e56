import type { Coat } from '@/model/ink';
import type { TextPicture } from '@/render/snapshot';
import { boundsOfPoints, inflate } from '@/utils/geometry';
import type { Work } from '@/utils/tasks';
import { decimals } from '../vector/byteWriter';
import { chunksOf, type PdfFile, type Ref } from './pdfFile';

const BLEND_MODES = { normal: 'Normal', multiply: 'Multiply', screen: 'Screen' };
/** Viewers clip a form to its box, which would shave the smoothed edge of a small glyph. */
const GLYPH_CLEARANCE = 200;

/** What pages draw with. Each is written once, however often it is used, and the methods give its name. */
export function createResources(file: PdfFile) {
  const names = new Map<string, string>();
  const entries = { ExtGState: [] as string[], XObject: [] as string[] };

  function register(key: string, kind: keyof typeof entries, ref: Ref) {
    const name = `/R${names.size}`;
    names.set(key, name);
    entries[kind].push(`${name} ${ref}`);
    return name;
  }

  function* writeGlyph(loops: readonly number[][]): Work<Ref> {
    const { minX, minY, maxX, maxY } = inflate(boundsOfPoints(loops[0]), GLYPH_CLEARANCE);
    const path = loops.flatMap((loop) => loop.map((value, i) => (i % 2 ? `${value} ${i === 1 ? 'm' : 'l'}` : value)));
    return yield* file.stream(`/Subtype/Form/BBox[${minX} ${minY} ${maxX} ${maxY}]`, chunksOf(`${path.join(' ')} f`));
  }

  function* writePicture({ w, h, rgba }: TextPicture): Work<Ref> {
    const [colors, alphas]: Uint8Array[][] = [[], []];
    for (let y = 0; y < h; y++) {
      const row = rgba.subarray(4 * w * y, 4 * w * (y + 1));
      colors.push(row.filter((_, index) => index % 4 < 3));
      alphas.push(row.filter((_, index) => index % 4 === 3));
      yield;
    }
    const image = `/Subtype/Image/Width ${w}/Height ${h}/BitsPerComponent 8/Interpolate true/ColorSpace`;
    const mask = yield* file.stream(`${image}/DeviceGray`, alphas);
    return yield* file.stream(`${image}/DeviceRGB/SMask ${mask}`, colors);
  }

  return {
    blending({ alpha, blend }: Coat) {
      const state = `/CA ${decimals(alpha)}/ca ${decimals(alpha)}/BM/${BLEND_MODES[blend]}`;
      return names.get(state) ?? register(state, 'ExtGState', file.dictionary(state));
    },
    *glyph(loops: readonly number[][]): Work<string> {
      const key = loops.join(';');
      return names.get(key) ?? register(key, 'XObject', yield* writeGlyph(loops));
    },
    *picture(picture: TextPicture): Work<string> {
      return names.get(picture.uri) ?? register(picture.uri, 'XObject', yield* writePicture(picture));
    },
    entries: () => `/ExtGState<<${entries.ExtGState.join('')}>>/XObject<<${entries.XObject.join('')}>>`,
  };
}

export type Resources = ReturnType<typeof createResources>;
