import { createRequire } from 'node:module';
import installCanvasKit from '../../jest/canvaskit';

const load = createRequire(__filename);
const tasks: (() => void)[] = [];
const frames: (() => void)[] = [];
const later = (work: (...args: unknown[]) => void, ...args: unknown[]) => tasks.push(() => work(...args));

function standIn(name: string, exports: unknown) {
  load.cache[load.resolve(name)] = { exports, loaded: true } as NodeJS.Module;
}

/** Opens a backup's item records with the phone's presenter, here in Node, where CanvasKit draws its pictures. */
export async function openOnPhone(records: unknown[], screen: unknown, camera: unknown) {
  if (!('CanvasKit' in globalThis)) await installCanvasKit();
  standIn('@shopify/react-native-skia', load('../../jest/skia'));
  standIn('react-native-worklets', { scheduleOnUI: later, scheduleOnRN: later });
  Object.assign(globalThis, { requestIdleCallback: later, requestAnimationFrame: frames.push.bind(frames) });

  const { itemRecordSchema, withBounds } = load('../../src/model');
  const { openPhoneBoard } = load('../../src/session/__tests__/phoneBoard');
  const threads = { sharedValue: (value: unknown) => ({ value }), runOnUiNow: later };
  const board = openPhoneBoard(
    threads,
    records.map((record) => withBounds(itemRecordSchema.parse(record))),
    screen,
    camera,
  );

  let time = 0;
  /** Lets one frame's time pass, however long the painting takes. */
  function catchUp() {
    time += 16;
    performance.now = () => time;
    for (let round = 0; round < 3; round++) {
      while (tasks.length > 0) tasks.shift()?.();
      frames.splice(0).forEach((frame) => frame());
    }
    Reflect.deleteProperty(performance, 'now');
  }

  catchUp();
  return { ...board, catchUp };
}
