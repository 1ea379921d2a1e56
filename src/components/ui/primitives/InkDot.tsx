import { View } from 'react-native';

type InkDotProps = { color: string; size?: number };

export function InkDot({ color, size = 20 }: InkDotProps) {
  return (
    <View
      className="rounded-full border border-outline-variant"
      style={{ width: size, height: size, backgroundColor: color }}
    />
  );
}
