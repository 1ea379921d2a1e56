import { KEEP_FOCUS, TOUCH_STOP, Touchable, TouchPlane } from '@/components/ui';
import { plusesOf, toScreen } from '@/engine';
import type { BoardSession, SessionState } from '@/session';

const HALF_TARGET = 24;

type NextNodeButtonsProps = { session: BoardSession; state: SessionState };

/** Targets over the + marks. The canvas paints the marks themselves, so that they follow a pan without React. */
export function NextNodeButtons({ session, state: { selected, camera } }: NextNodeButtonsProps) {
  return (
    <TouchPlane>
      {plusesOf(session.scene, selected, camera.zoom).map(({ side, at }) => {
        const { x, y } = toScreen(camera, at);
        return (
          <Touchable
            key={selected[0].id + side}
            {...KEEP_FOCUS}
            aria-label={`Add shape ${side}`}
            onPress={() => session.addNode(side)}
            className="absolute h-12 w-12 rounded-full"
            style={[TOUCH_STOP, { left: x - HALF_TARGET, top: y - HALF_TARGET }]}
          >
            {null}
          </Touchable>
        );
      })}
    </TouchPlane>
  );
}
