import { View } from 'react-native';
import { useIsWindowShort } from '@/components/ui';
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
  const isShort = useIsWindowShort();

  function change(choice: Partial<ExportChoices>) {
    run.reset();
    choose(choice);
  }

  const outcome = (
    <View className="gap-2">
      <ExportPreview preview={preview} />
      <ExportSummary plan={plan} wantedScale={choices.scale} unreadable={source.unreadable} />
    </View>
  );
  const options = (
    <ExportOptions choices={choices} hasSelection={source.selection !== null} disabled={busy} onChange={change} />
  );
  const actions = (
    <>
      {run.failure && <ExportFailureNotice failure={run.failure} onScale={(scale) => change({ scale })} />}
      <ExportActions
        run={run}
        disabled={plan === null}
        onStart={(destination) => plan && run.start({ title: subject.title, plan, paper }, destination)}
      />
    </>
  );

  return isShort ? (
    <View className="flex-row gap-6">
      <View className="flex-1">{options}</View>
      <View className="flex-1 gap-2">
        {outcome}
        {actions}
      </View>
    </View>
  ) : (
    <View className="gap-3">
      {outcome}
      {options}
      {actions}
    </View>
  );
}
