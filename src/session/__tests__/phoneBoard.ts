// The view comes first: the presenter takes hold of it as it loads.
import { nativeView } from './nativeView';
import { createDocument, createToolbox } from '@/engine';
import { DEFAULT_PEN } from '@/constants';
import { pixelsOf } from '@/render/__tests__/pixelsOf';
import { feedLoop, openBoardSession } from '..';

/** The app's own session, on the phone's presenter. `threads` carries its calls and turns its frames. */
export function openPhoneBoard(threads, items, initialScreen, camera = { x: 0, y: 0, zoom: 1 }) {
  const document = createDocument(items);
  const loop = threads.sharedValue(null);
  let screen = initialScreen;
  let state;
  let ids = 0;

  const surroundings = () => ({
    screen,
    clear: { minX: 0, minY: 0, maxX: screen.size.width, maxY: screen.size.height },
    fingersDraw: true,
    isMotionReduced: false,
    newId: () => `new-${ids++}`,
    onGesture() {},
    onTouch() {},
    onViewRest() {},
  });
  const opening = { document, loop, viewId: 1, camera, toolbox: createToolbox(DEFAULT_PEN) };
  const session = openBoardSession(opening, surroundings(), (next) => (state = next));
  session.start();

  return {
    session,
    scene: document.scene,
    state: () => state,
    touch: (type, at, id = 0) =>
      threads.runOnUiNow(feedLoop, loop, { type, id, at, isStylus: false, isFirst: id === 0 }),

    rotate() {
      screen = { ...screen, size: { width: screen.size.height, height: screen.size.width } };
      session.adapt(surroundings());
      return screen;
    },

    pixels() {
      const { size, pixelRatio } = screen;
      const draw = (canvas) => {
        canvas.scale(pixelRatio, pixelRatio);
        canvas.drawPicture(nativeView.picture);
      };
      return pixelsOf(Math.round(size.width * pixelRatio), draw, Math.round(size.height * pixelRatio));
    },
  };
}
