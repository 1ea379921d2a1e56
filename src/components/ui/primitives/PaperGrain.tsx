import { Image, View } from 'react-native';

const GRAIN = require('@/assets/textures/grain.png');

export function PaperGrain() {
  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Image source={GRAIN} resizeMode="repeat" style={{ width: '100%', height: '100%' }} />
    </View>
  );
}
