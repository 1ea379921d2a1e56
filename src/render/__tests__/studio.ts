import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { PAPER_COLORS } from '@/constants';
import { createDocument } from '@/engine';
import { createHand } from '@/engine/__tests__/hand';
import { packPoints, packPressures } from '@/model';
import { makeItem } from '@/model/__tests__/makeItem';
import { createBoardRenderer, createStage, createSurface, paintItems, receiveDelivery, recordFrame, sightOf } from '..';
import { measureText } from '../text';

let count = 0;

export function stroke(points, fields = {}) {
  const { pressures, ...rest } = fields;
  const common = {
    id: `stroke-${count}`,
    z: count++,
    createdAt: count,
    kind: 'stroke',
    tool: 'pen',
    color: '#26201AFF',
    width: 2,
  };
  return makeItem({
    ...common,
    points: packPoints(points),
    pressures: pressures ? packPressures(pressures) : null,
    ...rest,
  });
}

/** The pixels that `draw` leaves on a square canvas. */
export function pixelsOf(side, draw) {
  const surface = createSurface(side, side);
  draw(surface.getCanvas());
  const image = surface.makeImageSnapshot();
  const data = image.readPixels(0, 0, {
    width: side,
    height: side,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  surface.dispose();
  return {
    data,
    at: (x, y) => [...data.slice((y * side + x) * 4, (y * side + x) * 4 + 3)],
    /** How many channel values differ from another picture's by more than `tolerance`. */
    differences: (other, tolerance = 0) =>
      data.reduce((sum, value, i) => sum + Number(Math.abs(value - other.data[i]) > tolerance), 0),
  };
}

export function paintDirectly(items, { side = 200, scale = 1, x = 0, y = 0, paper = 'white' } = {}) {
  return pixelsOf(side, (canvas) => {
    canvas.clear(Skia.Color(PAPER_COLORS[paper]));
    paintItems(canvas, items, {
      area: { minX: x, minY: y, maxX: x + side / scale, maxY: y + side / scale },
      scale,
      paper,
      isDistant: scale < 0.4,
    });
  });
}

/** A renderer, its stage and a hand, joined as in the app. Needs Jest's fake timers. */
export function createStudio(items, { camera = { x: 0, y: 0, zoom: 1 }, side = 300, paper = 'white' } = {}) {
  const screen = { size: { width: side, height: side }, pixelRatio: 1, paper, pattern: 'plain' };
  const document = createDocument(items);
  const stage = createStage(camera, screen);
  const renderer = createBoardRenderer(document, { sight: sightOf(stage.router), screen }, (delivery) =>
    receiveDelivery(stage, delivery),
  );

  function frame() {
    const picture = recordFrame(stage);
    const pixels = pixelsOf(side, (canvas) => canvas.drawPicture(picture));
    picture.dispose();
    return pixels;
  }

  return {
    document,
    stage,
    renderer,
    frame,
    hand: createHand({ document, display: renderer.display, measure: measureText, camera }),
    look(to) {
      stage.router.camera = to;
      renderer.look({ sight: sightOf(stage.router), screen });
    },
    settle() {
      renderer.catchUp();
      jest.runAllTimers();
      return frame();
    },
  };
}
