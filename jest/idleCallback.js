// React Native has this, and Node does not.
globalThis.requestIdleCallback = (work) => setTimeout(work);
