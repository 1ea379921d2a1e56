// Stands in for the gesture handler's native side, with events in the order that its source gives.
const handlers = [];
const touches = new Map();

const eventFor = (handler, id) => ({
  handlerTag: handlers.indexOf(handler),
  changedTouches: [touches.get(id)],
  allTouches: [...handler.tracked].map((tracked) => touches.get(tracked)),
});

function panEventFor({ tracked }) {
  const { pressure } = touches.get(Math.min(...tracked));
  const isHidden = glass.ways.hidesPressureBesidePalm && touches.size > 1;
  return { stylusData: pressure === undefined || isHidden ? undefined : { pressure } };
}

function cancel(handler) {
  const hadTouches = handler.tracked.size > 0;
  handler.tracked.clear();
  if (hadTouches) handler.config.onTouchesCancel();
}

const isStylus = (id) => touches.get(id).pressure !== undefined;
const inOrder = () => (glass.ways.isProbeFirst ? [...handlers].reverse() : handlers);

export const glass = {
  /** How the platform behaves. iOS has `keepsTypesApart`; the others may or may not happen. */
  ways: {},

  reset(ways = {}) {
    glass.ways = ways;
    handlers.length = 0;
    touches.clear();
  },

  /** A touch with a pressure is a stylus. */
  down(id, x, y, pressure?) {
    touches.set(id, { id, x, y, pressure });
    for (const handler of inOrder()) {
      const others = [...handler.tracked];
      if (handler.isSpent || (glass.ways.keepsTypesApart && others.some((other) => isStylus(other) !== isStylus(id)))) {
        continue;
      }
      handler.tracked.add(id);
      handler.config.onTouchesDown(eventFor(handler, id));
      for (const other of others) handler.config.onTouchesMove(eventFor(handler, other));
      if (others.length === 0) handler.config.onBegin?.(panEventFor(handler));
    }
  },

  move(id, x, y, pressure = touches.get(id).pressure) {
    touches.set(id, { id, x, y, pressure });
    for (const handler of inOrder().filter(({ tracked }) => tracked.has(id))) {
      handler.config.onTouchesMove(eventFor(handler, id));
      handler.config.onUpdate?.(panEventFor(handler));
    }
  },

  up(id) {
    for (const handler of inOrder()) {
      if (handler.tracked.has(id)) handler.config.onTouchesUp(eventFor(handler, id));
      handler.tracked.delete(id);
      handler.isSpent &&= touches.size > 1;
    }
    touches.delete(id);
  },

  cancel() {
    inOrder().forEach(cancel);
    touches.clear();
  },
};

export const library = {
  usePanGesture: (config) => config,
  useSimultaneousGestures(...configs) {
    configs.forEach((config, tag) => (handlers[tag] = { tracked: new Set(), ...handlers[tag], config }));
  },
  GestureDetector: ({ children }) => children,
  GestureStateManager: {
    fail(tag) {
      cancel(handlers[tag]);
      handlers[tag].isSpent = glass.ways.failsUntilAllLift;
    },
  },
};
