import { unpackPoints } from '@/model';
import { createDocument, createEditor, createRouter, createToolbox, routeTouch, visibleArea } from '..';

export const NO_DISPLAY = { pretend() {}, float() {}, restore() {}, mark() {}, select() {} };

/** Every character is half an em wide. */
function measureRoughly({ text, fontSize, wrap }) {
  const lines = text
    .split('\n')
    .flatMap((part) => part.match(new RegExp(`\\S.{0,${Math.floor(2 * wrap) - 1}}(?= |$)|\\S+`, 'g')) ?? '');
  return {
    width: (Math.max(...lines.map(({ length }) => length)) * fontSize) / 2,
    height: lines.length * fontSize * 1.4,
  };
}

export const line = ([ax, ay], [bx, by], steps = 10) =>
  Array.from({ length: steps + 1 }, (_, i) => [ax + ((bx - ax) * i) / steps, ay + ((by - ay) * i) / steps]);

export const pointsOf = (stroke) => unpackPoints(stroke.points);

/** A board under a hand, on a clock that the test turns. */
export function createHand({
  document = createDocument([]),
  display = NO_DISPLAY,
  measure = measureRoughly,
  camera = { x: 0, y: 0, zoom: 1 },
  fingersDraw = true,
  clipboard = { items: [] },
  size = { width: 800, height: 800 },
} = {}) {
  let time = 0;
  let ids = 0;
  const heard = [];
  const spots = new Map();
  const router = createRouter(camera);
  const stamp = (order = 0) => ({ id: `new-${ids++}`, z: document.scene.nextZ() + order, createdAt: time });
  const view = () => ({ area: visibleArea(router.camera, size), zoom: router.camera.zoom });
  const editor = createEditor(
    { document, display, stamp, measure, clipboard, view },
    createToolbox({ color: '#26201AFF', pickedOn: null, width: 2 }),
    () => {},
  );

  function send(input) {
    router.rules = { role: editor.touchRole(router.camera.zoom), fingersDraw };
    routeTouch(router, input, time);
    for (const gesture of router.gestures.splice(0)) {
      heard.push(gesture.type);
      editor.handle(gesture);
    }
  }

  function place(type, [x, y], id, isStylus = false) {
    spots.set(id, { x, y });
    send({ type, id, at: { x, y }, isStylus });
  }

  const hand = {
    document,
    editor,
    router,
    heard,
    send,
    items: () => document.scene.items().sort((a, b) => a.z - b.z),
    down: (spot, id = 0, isStylus = false) => place('down', spot, id, isStylus),
    move: (spot, id = 0) => place('move', spot, id),
    up: (id = 0) => send({ type: 'up', id, at: spots.get(id) }),
    wait(ms) {
      for (const end = time + ms; time < end;) {
        time = Math.min(end, time + 16);
        send({ type: 'tick' });
      }
    },
    slide(path, id = 0) {
      for (const spot of path) {
        hand.wait(16);
        hand.move(spot, id);
      }
    },
    stroke(path, { holdFirst = 0, holdLast = 0 } = {}) {
      hand.down(path[0]);
      hand.wait(holdFirst);
      hand.slide(path.slice(1));
      hand.wait(holdLast);
      hand.up();
    },
    tap: (spot) => hand.stroke([spot]),
    pinch([x, y], from, to, id = 0) {
      hand.down([x - from / 2, y], id);
      hand.down([x + from / 2, y], id + 1);
      for (const [gap] of line([from, 0], [to, 0])) {
        hand.wait(8);
        hand.move([x - gap / 2, y], id);
        hand.move([x + gap / 2, y], id + 1);
      }
      hand.up(id);
      hand.up(id + 1);
    },
    shape(shape, from, to) {
      editor.choose({ tool: 'shape', shape });
      hand.stroke(line(from, to));
      return hand.items().at(-1);
    },
  };
  return hand;
}
