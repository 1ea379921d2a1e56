import { useMemo, useRef, useState, type ComponentRef } from 'react';
import { Pressable, type GestureResponderEvent, type View } from 'react-native';
import { PAPER_COLORS } from '@/constants';
import { layOutMap } from '@/engine';
import type { PictureSource } from '@/hooks/overview';
import type { Bounds, Paper, Point, Size } from '@/types';
import { MapMarks } from './MapMarks';

type BoardMapProps = {
  areas: readonly Bounds[];
  view: Bounds;
  paper: Paper;
  pictureOf: (box: Bounds) => PictureSource;
  onChoose: (target: Bounds | Point) => void;
};

/** Keyboards and screen readers reach the same areas through the tiles. */
export function BoardMap({ areas, view, paper, pictureOf, onChoose }: BoardMapProps) {
  const self = useRef<ComponentRef<typeof View>>(null);
  const [size, setSize] = useState<Size | null>(null);
  const map = useMemo(() => size && layOutMap(areas, view, size), [areas, view, size]);

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    self.current?.measure((_x, _y, _width, _height, left, top) => {
      // A screen reader's press has no position.
      if (map && Number.isFinite(pageX)) onChoose(map.targetAt({ x: pageX - left, y: pageY - top }));
    });
  }

  return (
    <Pressable
      ref={self}
      role="img"
      aria-label="Map of the board"
      tabIndex={-1}
      onPress={handlePress}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={{ flex: 1, backgroundColor: PAPER_COLORS[paper] }}
    >
      {map && <MapMarks placed={map.placed} view={map.place(view)} paper={paper} pictureOf={pictureOf} />}
    </Pressable>
  );
}
