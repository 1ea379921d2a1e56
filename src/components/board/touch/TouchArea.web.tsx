import type { PointerEvent, ReactElement } from 'react';
import { feedLoop, type FrameLoopRef } from '@/session';
import { evenedPressure, NORMAL_PRESSURE } from './pressure';

type TouchAreaProps = { loop: FrameLoopRef; children: ReactElement };

const BARREL_BUTTON = 2;
const ERASER_END = 32;
// An iPad's browser calls itself a Mac, but no Mac has a touch screen.
const IS_IPAD = /iPad|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 1;
const NORMAL = IS_IPAD ? NORMAL_PRESSURE.applePencil : NORMAL_PRESSURE.browser;

function read({ nativeEvent: event, currentTarget }: PointerEvent) {
  const { left, top } = currentTarget.getBoundingClientRect();
  const sampleOf = ({ clientX, clientY, pressure, timeStamp }: typeof event) => ({
    at: { x: clientX - left, y: clientY - top },
    pressure: evenedPressure(pressure, NORMAL),
    time: timeStamp,
  });
  const isStylus = event.pointerType === 'pen';
  return {
    ...sampleOf(event),
    id: event.pointerId,
    isStylus,
    isMouse: event.pointerType === 'mouse',
    isErasing: isStylus && (event.buttons & (BARREL_BUTTON | ERASER_END)) !== 0,
    // One move comes each frame, with the samples before it folded in. Safari has had the method only since 18.2.
    via: event.getCoalescedEvents?.().slice(0, -1).map(sampleOf),
  };
}

/** The browser's own pointer events, because the gesture handler drops each one's type, time and buttons. */
export function TouchArea({ loop, children }: TouchAreaProps) {
  function feed(type: 'down' | 'move' | 'up' | 'cancel', event: PointerEvent) {
    const touch = read(event);
    feedLoop(loop, { ...touch, type, isFirst: false });
    if (touch.isStylus) feedLoop(loop, { type: 'pressure', value: touch.pressure });
  }

  function handleDown(event: PointerEvent) {
    if (event.pointerType === 'mouse' && event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    feed('down', event);
  }

  return (
    <div
      style={{ position: 'absolute', inset: 0, touchAction: 'none', userSelect: 'none', WebkitUserSelect: 'none' }}
      onPointerDown={handleDown}
      onPointerMove={(event) => event.buttons !== 0 && feed('move', event)}
      onPointerUp={(event) => feed('up', event)}
      onPointerCancel={(event) => feed('cancel', event)}
      onLostPointerCapture={(event) => feed('cancel', event)}
      // The browser would click whatever is under a tap as it ends, such as a button that ignored its landing.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
    >
      {children}
    </div>
  );
}
