import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { placeAt } from '@/engine';
import { useWayToWork } from '@/hooks/overview';
import type { BoardSession, SessionState } from '@/session';
import type { Board } from '@/types';
import { EdgePointer } from './EdgePointer';
import { Stepper } from './Stepper';

/** On a phone the stepper is by the thumb. From this width it is at the top, clear of a writing hand. */
const WIDE_SCREEN = 600;
/** For the caption that counts a selection. */
const CAPTION_ROOM = 24;

type WayfindingProps = { session: BoardSession; state: SessionState; board: Board; onOverview: () => void };

/** Fills the clear part of the canvas, and is empty unless there is somewhere to lead. */
export function Wayfinding({ session, state, board: { places }, onOverview }: WayfindingProps) {
  const isWide = useWindowDimensions().width >= WIDE_SCREEN;
  const tour = useSyncExternalStore(session.watchSteps, session.areaTour);
  const placeId = useSyncExternalStore(session.watchSteps, session.placeId);
  const way = useWayToWork(session, state);

  // A lesson goes on from the place at which the board was closed.
  const resume = useEffectEvent(() => session.markPlace(placeAt(places, session.viewArea())?.id ?? null));
  useEffect(() => resume(), [session]);

  if (state.draft) return null;

  const placeIndex = places.findIndex((place) => place.id === placeId);
  const common = { onOverview, onClose: () => session.markPlace(null) };

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 top-0 gap-2 p-2"
      style={{
        flexDirection: isWide ? 'column' : 'column-reverse',
        bottom: state.selected.length > 0 ? CAPTION_ROOM : 0,
      }}
    >
      {tour && (
        <Stepper
          noun="area"
          title="There is more"
          index={tour.index}
          count={tour.stops.length}
          onStep={(index) => session.tourTo(tour.stops, index)}
          {...common}
        />
      )}
      {!tour && placeIndex >= 0 && places.length > 1 && (
        <Stepper
          noun="place"
          title={places[placeIndex].name}
          index={placeIndex}
          count={places.length}
          onStep={(index) => session.visitPlace(places[index])}
          {...common}
        />
      )}
      <View pointerEvents="box-none" className="flex-1">
        {way && <EdgePointer angle={way.angle} onPress={() => session.flyTo(way.part)} />}
      </View>
    </View>
  );
}
