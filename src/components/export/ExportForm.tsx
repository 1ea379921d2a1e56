import { View } from 'react-native';
import {
  useExportChoices,
  useExportPreview,
  type ExportChoices,
  type ExportRequest,
  type ExportRun,
  type ExportSource,
} from '@/hooks/export';
import { ExportActions } from './ExportActions';
import { ExportFailureNotice } from './ExportFailureNotice';
import { ExportOptions } from './ExportOptions';
import { ExportPreview } from './ExportPreview';
import { ExportSummary } from './ExportSummary';

type ExportFormProps = { source: ExportSource; firstFormat: ExportRequest['format']; run: ExportRun };

export function ExportForm({ source, firstFormat, run }: ExportFormProps) {
  const { choices, choose, subject, plan, paper } = useExportChoices(source, firstFormat);
  const busy = run.progress !== null;
  const preview = useExportPreview(subject, choices.format, paper, busy);

  function change(choice: Partial<ExportChoices>) {
    run.reset();
    choose(choice);
  }

  return (
    <View className="gap-3">
      <View className="gap-2">
        <ExportPreview preview={preview} />
        <ExportSummary plan={plan} wantedScale={choices.scale} unreadable={source.unreadable} />
      </View>
      <ExportOptions choices={choices} hasSelection={source.selection !== null} disabled={busy} onChange={change} />
      {run.failure && <ExportFailureNotice failure={run.failure} onScale={(scale) => change({ scale })} />}
      <ExportActions
        run={run}
        disabled={plan === null}
        onStart={(destination) => plan && run.start({ title: subject.title, plan, paper }, destination)}
      />
    </View>
  );
}
