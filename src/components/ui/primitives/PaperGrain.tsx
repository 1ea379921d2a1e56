import { useState } from 'react';
import { Image, Platform, View, type LayoutChangeEvent } from 'react-native';

const GRAIN = require('@/assets/textures/grain.png');
const TILE = 128;

function RepeatedGrain() {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Image source={GRAIN} resizeMode="repeat" style={{ width: '100%', height: '100%' }} />
    </View>
  );
}

/** Android repeats an image by painting a new bitmap of the view's size. Plain images all share one. */
function TiledGrain() {
  const [columns, setColumns] = useState(0);
  const [rows, setRows] = useState(0);

  function fill({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setColumns(Math.ceil(layout.width / TILE));
    setRows(Math.ceil(layout.height / TILE));
  }

  const placeOf = (index: number) => ({ left: (index % columns) * TILE, top: Math.floor(index / columns) * TILE });

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0 overflow-hidden" onLayout={fill}>
      {Array.from({ length: columns * rows }, (_, index) => (
        <Image
          key={index}
          source={GRAIN}
          style={{ position: 'absolute', width: TILE, height: TILE, ...placeOf(index) }}
        />
      ))}
    </View>
  );
}

export const PaperGrain = Platform.OS === 'android' ? TiledGrain : RepeatedGrain;
