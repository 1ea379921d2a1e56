import { View } from 'react-native';
import { AppText, Button, Icon } from '@/components/ui';
import type { ExportFailure } from '@/hooks/export';
import { describeFailure, scaleLabel } from './wording';

type ExportFailureNoticeProps = { failure: ExportFailure; onScale: (scale: number) => void };

export function ExportFailureNotice({ failure, onScale }: ExportFailureNoticeProps) {
  const lowerScale = failure.cause === 'memory' ? failure.lowerScale : null;

  return (
    <View className="min-h-12 flex-row items-center gap-3">
      <Icon name="alert" color="error" />
      <AppText role="alert" variant="detail" tone="error" className="flex-1">
        {describeFailure(failure)}
      </AppText>
      {lowerScale !== null && (
        <Button kind="text" label={`Use ${scaleLabel(lowerScale)}`} onPress={() => onScale(lowerScale)} />
      )}
      {'tryAgain' in failure && (
        <Button
          kind="text"
          label={failure.cause === 'unsaved' ? 'Share instead' : 'Try again'}
          onPress={failure.tryAgain}
        />
      )}
    </View>
  );
}
