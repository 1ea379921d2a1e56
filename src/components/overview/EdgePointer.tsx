import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Panel, Touchable, TouchPlane } from '@/components/ui';
import type { Size } from '@/types';

/** Where a ray from the middle of a box meets its edge. */
function edgeSpot(angle: number, { width, height }: Size) {
  const across = Math.cos(angle) * height;
  const down = Math.sin(angle) * width;
  const longest = 2 * Math.max(Math.abs(across), Math.abs(down)) || 1;
  return { x: Math.round(width * (0.5 + across / longest)), y: Math.round(height * (0.5 + down / longest)) };
}

/** `angle` is clockwise from the right. */
type EdgePointerProps = { angle: number; onPress: () => void };

export function EdgePointer({ angle, onPress }: EdgePointerProps) {
  const [room, setRoom] = useState<Size | null>(null);
  const [own, setOwn] = useState<Size | null>(null);
  const spot = room && own && edgeSpot(angle, { width: room.width - own.width, height: room.height - own.height });
  return (
    <TouchPlane>
      <View pointerEvents="none" className="flex-1" onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} />
      <Panel
        className="absolute left-0 top-0"
        style={spot ? { transform: [{ translateX: spot.x }, { translateY: spot.y }] } : { opacity: 0 }}
        onLayout={({ nativeEvent }) => setOwn(nativeEvent.layout)}
      >
        <Touchable onPress={onPress} className="min-h-12 flex-row items-center gap-2 px-3">
          <View style={{ transform: [{ rotate: `${angle + Math.PI / 2}rad` }] }}>
            <Icon name="pointer" size={20} color="primary" filled />
          </View>
          <AppText variant="action" className="pt-0.5">
            Back to content
          </AppText>
        </Touchable>
      </Panel>
    </TouchPlane>
  );
}
