import { ActivityIndicator, Image, useWindowDimensions, View } from 'react-native';
import type { PreviewState } from '@/hooks/export';
import { usePalette } from '@/theme';
import { clamp } from '@/utils/geometry';

const INSET = 12;
const WIDEST = 280;
const A4_ASPECT = 210 / 297;

type ExportPreviewProps = { preview: PreviewState };

export function ExportPreview({ preview: { uri, size, pageShare, background } }: ExportPreviewProps) {
  const { colors } = usePalette();
  const window = useWindowDimensions();

  // On a short screen the preview gives way, so that the buttons stay in view.
  const room = clamp(window.height - 540, 72, 200);
  const aspect = size.width / size.height;
  const paperAspect = pageShare === null ? aspect : A4_ASPECT;
  const paperWidth = Math.max(2, Math.min(WIDEST, room * paperAspect));
  const paperHeight = clamp(paperWidth / paperAspect, 2, room);
  const imageWidth = paperWidth * (pageShare ?? 1);
  const image = { width: imageWidth, height: imageWidth / aspect };
  const topMargin = pageShare === null ? 0 : Math.min((paperWidth - imageWidth) / 2, paperWidth * 0.09);

  return (
    <View
      className="items-center justify-center rounded-card bg-surface-container-highest"
      style={{ height: room + 2 * INSET }}
    >
      <View
        className="items-center overflow-hidden rounded-sm"
        style={{ width: paperWidth, height: paperHeight, backgroundColor: background }}
      >
        {uri && (
          <Image
            accessible
            role="img"
            aria-label="Preview"
            source={{ uri }}
            style={{ ...image, marginTop: topMargin }}
          />
        )}
      </View>
      {!uri && (
        <ActivityIndicator aria-label="Drawing the preview" color={colors.primary} style={{ position: 'absolute' }} />
      )}
    </View>
  );
}
