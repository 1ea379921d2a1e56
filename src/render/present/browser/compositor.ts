import { BlendMode } from '@shopify/react-native-skia';
import type { Bounds } from '@/types';
import { containsBounds, intersectionOf, overlaps, unionOf } from '@/utils/geometry';
import { createBitmaps, type CelImage } from './bitmaps';
import type { PlacedCel } from './placeCels';

export type Compositor = ReturnType<typeof createCompositor>;

const OPERATIONS: Partial<Record<BlendMode, GlobalCompositeOperation>> = {
  [BlendMode.Multiply]: 'multiply',
  [BlendMode.Screen]: 'screen',
};

const rectOf = ({ minX, minY, maxX, maxY }: Bounds) => [minX, minY, maxX - minX, maxY - minY] as const;

/** The places of the images in `these` that are not just there in `those`. */
const differing = (these: Map<CelImage, Bounds>, those: Map<CelImage, Bounds>) =>
  [...these].flatMap(([image, box]) => {
    const other = those.get(image);
    return other && containsBounds(box, other) && containsBounds(other, box) ? [] : box;
  });

/** Stacks finished images on a 2D canvas, redrawing only where they have changed. */
export function createCompositor(context: CanvasRenderingContext2D) {
  const bitmaps = createBitmaps();
  let shown = new Map<CelImage, Bounds>();
  let shownGround = '';

  function draw({ image, laying, box }: PlacedCel, part: Bounds) {
    context.save();
    context.beginPath();
    context.rect(...rectOf(part));
    context.clip();
    context.globalAlpha = laying.alpha;
    context.globalCompositeOperation = OPERATIONS[laying.blend] ?? 'source-over';
    context.drawImage(bitmaps.of(image, laying.blend === BlendMode.Src), ...rectOf(box));
    context.restore();
  }

  return function show(cels: readonly PlacedCel[], screen: Bounds, paperColor: string): void {
    const next = new Map(cels.map(({ image, box }) => [image, box]));
    const ground = `${paperColor} ${screen.maxX} ${screen.maxY}`;
    const changed = ground === shownGround ? unionOf([...differing(shown, next), ...differing(next, shown)]) : screen;
    if (ground !== shownGround) Object.assign(context.canvas, { width: screen.maxX, height: screen.maxY });
    for (const image of shown.keys()) if (!next.has(image)) bitmaps.release(image);
    shown = next;
    shownGround = ground;
    if (!changed) return;

    context.fillStyle = paperColor;
    context.fillRect(...rectOf(changed));
    for (const cel of cels) {
      for (const part of cel.parts) if (overlaps(part, changed)) draw(cel, intersectionOf(part, changed));
    }
  };
}
