import { useState } from 'react';
import { ActivityIndicator, Image, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { AppText } from '@/components/ui';
import type { PreviewState } from '@/hooks/export';
import { usePalette } from '@/theme';
import type { Size } from '@/types';
import { cutText } from '@/utils/text';

const THINNEST = 2;
const SHOWN_CHARACTERS = 800;

function fitInto(room: Size, { width, height }: Size): Size {
  const factor = Math.min(room.width / width, room.height / height);
  return { width: Math.max(THINNEST, width * factor), height: Math.max(THINNEST, height * factor) };
}

/** The usual sign of a transparent image. */
function Chequers() {
  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Defs>
        <Pattern id="chequers" width={16} height={16} patternUnits="userSpaceOnUse">
          <Path d="M0 0h8v16h8V8H0z" fill="#E6E6E6" />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#chequers)" />
    </Svg>
  );
}

type ExportPreviewProps = { preview: PreviewState };

export function ExportPreview({ preview: { plan, drawing, uri } }: ExportPreviewProps) {
  const { colors } = usePalette();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const isWorking = plan === undefined || (drawing && !uri);

  return (
    <View className="mt-1 min-h-24 grow overflow-hidden rounded-card bg-surface-container-highest">
      <View
        className="absolute inset-3 items-center justify-center"
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        {drawing && (
          <View
            className="overflow-hidden rounded-sm"
            style={{ ...fitInto(room, drawing.size), backgroundColor: drawing.background ?? 'white' }}
          >
            {!drawing.background && <Chequers />}
            {uri && (
              <Image
                accessible
                role="img"
                aria-label="Preview"
                source={{ uri }}
                style={{ position: 'absolute', width: '100%', height: '100%' }}
              />
            )}
          </View>
        )}
        {isWorking && (
          <ActivityIndicator aria-label="Drawing the preview" color={colors.primary} style={{ position: 'absolute' }} />
        )}
      </View>
      {plan?.outline.kind === 'text' && (
        <AppText variant="detail" className="absolute inset-x-4 top-3">
          {cutText(plan.outline.text, SHOWN_CHARACTERS)}
        </AppText>
      )}
    </View>
  );
}
