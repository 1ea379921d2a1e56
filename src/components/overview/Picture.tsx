import { Image, View, type ViewProps } from 'react-native';
import { PAPER_COLORS } from '@/constants';
import { usePicture, type PictureSource } from '@/hooks/overview';

type PictureProps = Pick<ViewProps, 'className' | 'style'> & { source: PictureSource };

/** Blank paper until it is painted. */
export function Picture({ source, className, style }: PictureProps) {
  const uri = usePicture(source);
  return (
    <View aria-hidden className={className} style={[{ backgroundColor: PAPER_COLORS[source.paper] }, style]}>
      {uri && <Image source={{ uri }} resizeMode="contain" fadeDuration={0} style={{ flex: 1 }} />}
    </View>
  );
}
