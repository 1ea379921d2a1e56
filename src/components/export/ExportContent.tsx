import { View } from 'react-native';
import { AppText, ProgressBar } from '@/components/ui';
import { useExportSource, type ExportRequest, type ExportRun } from '@/hooks/export';
import { ExportForm } from './ExportForm';

const HINTS = { board: 'Draw or write something on the board first.', note: 'Write something in the note first.' };

type ExportContentProps = { request: ExportRequest; run: ExportRun };

export function ExportContent({ request, run }: ExportContentProps) {
  const source = useExportSource(request);

  if (typeof source === 'object') return <ExportForm source={source} request={request} run={run} />;

  return (
    <View className="min-h-24 justify-center gap-1 pb-4">
      {source === 'loading' ? (
        <ProgressBar label="Preparing" fraction={null} />
      ) : (
        <>
          <AppText variant="title" role="alert">
            {source === 'empty' ? 'Nothing to export' : `Couldn't read this ${request.kind}`}
          </AppText>
          <AppText variant="detail" tone="onSurfaceVariant">
            {source === 'empty' ? HINTS[request.kind] : 'Nothing was changed. Close this and try again.'}
          </AppText>
        </>
      )}
    </View>
  );
}
