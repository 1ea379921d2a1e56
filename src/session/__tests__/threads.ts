// Stands in for react-native-worklets. The UI side is a realm of its own, which runs the code that the worklets plugin
// wrote for it. Values are copied across, and the two sides take turns in an order that the seed decides.
import { createContext, runInContext } from 'node:vm';
import { Skia } from '@shopify/react-native-skia';

const FRAME_MS = 16;

let current;

export const scheduleOnUI = (worklet, ...args) => current.sendToUi(worklet, args);
export const scheduleOnRN = (remote, ...args) => current.sendToJs(remote, args);

const isNative = (value) => [Skia, globalThis.SkiaViewApi, scheduleOnRN].includes(value) || '__typename__' in value;

function copy(value, convert) {
  if (Object(value) !== value || isNative(value)) return value;
  const converted = convert(value);
  if (converted) return converted;
  if (Array.isArray(value)) return Array.from(value, (entry) => copy(entry, convert));
  if (value.constructor.name !== 'Object') throw new Error(`A ${value.constructor.name} cannot cross threads`);
  return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, copy(entry, convert)]));
}

function remoteHandle(original) {
  const refuse = () => {
    throw new Error(`The UI thread called ${original.name}, which is no worklet`);
  };
  return Object.assign(refuse, { original });
}

export function startThreads(seed) {
  const queues = { toUi: [], toJs: [], idle: [] };
  const twins = new Map();
  let timers = [];
  let uiTime = 0;
  let jsTime = 0;

  const random = (below) => (seed = (seed * 48271) % 0x7fffffff) % below;
  const setTimeout = (work, delay = 0) => timers.push({ work, due: uiTime + delay });
  const realm = createContext({ performance: { now: () => uiTime }, setTimeout, requestAnimationFrame: setTimeout });
  const waiting = () => Object.values(queues).filter(({ length }) => length > 0);

  function twinOf(value) {
    // The library freezes what it has sent, since a later change would not arrive.
    if (typeof value !== 'function') return twins.get(Object.freeze(value));
    if (!twins.has(value)) {
      const compiled = value.__initData && runInContext(value.__initData.code, realm);
      twins.set(value, compiled ? compiled.bind({ __closure: copy(value.__closure, twinOf) }) : remoteHandle(value));
    }
    return twins.get(value);
  }

  function send(queue, [work, ...args]) {
    queue.push(() => work(...args));
  }

  function frame(turns = random(6)) {
    for (let turn = 0; turn < turns && waiting().length > 0; turn++) waiting()[random(waiting().length)].shift()();
    uiTime += FRAME_MS;
    const due = timers.filter((timer) => timer.due <= uiTime);
    timers = timers.filter((timer) => timer.due > uiTime);
    due.forEach(({ work }) => work());
  }

  // Each look at the JS thread's clock takes a while, so that a slice is one step on any machine.
  performance.now = () => (jsTime += 4);
  globalThis.requestIdleCallback = (work) => queues.idle.push(work);

  return (current = {
    frame,
    sendToUi: (worklet, args) => send(queues.toUi, copy([worklet, ...args], twinOf)),
    sendToJs: (remote, args) =>
      send(
        queues.toJs,
        copy([remote, ...args], (value) => value.original),
      ),
    isBusy: () => waiting().length > 0 || timers.length > 0,

    /** As a gesture handler does, ahead of whatever the JS thread has sent. */
    runOnUiNow(...call) {
      const [worklet, ...args] = copy(call, twinOf);
      worklet(...args);
    },

    /** Only the UI thread can look inside it. */
    sharedValue(value) {
      const handle = {};
      twins.set(handle, { value });
      return handle;
    },
  });
}
