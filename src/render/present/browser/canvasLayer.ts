import { BlendMode } from '@shopify/react-native-skia';
import type { PaintView } from '../../paint/view';
import type { Recording } from '../recording.web';
import { placeInView, windowOn, type Laying, type Sheet } from '../sheet';
import { imageDataOf } from './imageData';

type ShownCel = Recording['cels'][number];
type Slot = { readonly canvas: HTMLCanvasElement; cel?: ShownCel };

export type CanvasLayer = ReturnType<typeof createCanvasLayer>;

export const PINNED = 'position:absolute;left:0;top:0;transform-origin:0 0;';
const CSS_BLENDS: Partial<Record<BlendMode, string>> = {
  [BlendMode.Multiply]: 'multiply',
  [BlendMode.Screen]: 'screen',
};

function celsInView({ anchor, recording }: Sheet<Recording>, view: PaintView) {
  const { minX, minY, maxX, maxY } = windowOn(anchor, view);
  return recording.cels.filter(({ image, x, y }) => {
    if (x >= maxX || y >= maxY) return false;
    return image instanceof ImageData || (x + image.width() > minX && y + image.height() > minY);
  });
}

/** A sheet as one element with a canvas for each cel in view. A pan or pinch changes only its transform. */
export function createCanvasLayer({ alpha, blend }: Laying) {
  const isOpaque = blend === BlendMode.Src;
  const element = document.createElement('div');
  element.style.cssText = `${PINNED}will-change:transform;opacity:${alpha};mix-blend-mode:${CSS_BLENDS[blend] ?? 'normal'}`;
  let slots = new Map<ShownCel['image'], Slot>();

  function addSlot(): Slot {
    const canvas = element.appendChild(document.createElement('canvas'));
    canvas.style.cssText = PINNED;
    return { canvas };
  }

  function fill(slot: Slot, cel: ShownCel): Slot {
    const { canvas, cel: before } = slot;
    if (cel.x !== before?.x || cel.y !== before.y) canvas.style.transform = `translate(${cel.x}px,${cel.y}px)`;
    if (cel.image !== before?.image) {
      const data = cel.image instanceof ImageData ? cel.image : imageDataOf(cel.image, isOpaque);
      const { width, height } = data;
      if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
      canvas.getContext('2d', { alpha: !isOpaque })?.putImageData(data, 0, 0);
    }
    slot.cel = cel;
    return slot;
  }

  return {
    element,

    show(sheet: Sheet<Recording>, view: PaintView, depth: number): void {
      const { x, y, stretch } = placeInView(sheet.anchor, view);
      element.style.transform = `matrix(${stretch},0,0,${stretch},${x},${y})`;
      element.style.zIndex = String(depth);

      const cels = celsInView(sheet, view);
      const wanted = new Set(cels.map(({ image }) => image));
      const spare = [...slots].flatMap(([image, slot]) => (wanted.has(image) ? [] : slot));
      slots = new Map(cels.map((cel) => [cel.image, fill(slots.get(cel.image) ?? spare.shift() ?? addSlot(), cel)]));
      for (const { canvas } of spare) {
        canvas.remove();
        // Gives the pixels back now, rather than at the next garbage collection.
        canvas.width = 0;
      }
    },
  };
}
