import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ChoiceGroup, useIsWindowShort } from '@/components/ui';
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

const FORMAT_NAMES = { png: 'PNG', pdf: 'PDF', svg: 'SVG', txt: 'Text' };
const TALLEST = { board: 580, note: 500 };
/** The sheet's handle, title and padding, and the strip of screen that stays in view above it. */
const AROUND_THE_FORM = 150;

type ExportFormProps = { source: ExportSource; request: ExportRequest; run: ExportRun };

export function ExportForm({ source, request, run }: ExportFormProps) {
  const { choices, choose, order } = useExportChoices(source, request);
  const isBusy = run.progress !== null;
  const preview = useExportPreview(order, isBusy);
  const isShort = useIsWindowShort();
  const { top, bottom } = useSafeAreaInsets();

  // The preview takes up what the choices leave, so that no button moves when the format changes.
  const minHeight = Math.min(TALLEST[request.kind], useWindowDimensions().height - top - bottom - AROUND_THE_FORM);

  function change(choice: Partial<ExportChoices>) {
    run.reset();
    choose(choice);
  }

  const formats = (
    <ChoiceGroup
      label="Format"
      options={order.subject.formats.map((value) => ({ value, label: FORMAT_NAMES[value] }))}
      value={choices.format}
      disabled={isBusy}
      onChange={(format) => change({ format })}
    />
  );
  const outcome = (
    <>
      <ExportPreview preview={preview} />
      <ExportSummary preview={preview} source={source} choices={choices} />
    </>
  );
  const options = (
    <ExportOptions
      source={source}
      layouts={order.subject.layouts}
      choices={choices}
      disabled={isBusy}
      onChange={change}
    />
  );
  const actions = (
    <View className="gap-2 pt-2">
      {run.failure && <ExportFailureNotice failure={run.failure} onScale={(scale) => change({ scale })} />}
      <ExportActions
        run={run}
        format={choices.format}
        disabled={preview.plan === null}
        onStart={(destination) => {
          choose({ format: choices.format });
          run.start(order, destination);
        }}
      />
    </View>
  );

  return isShort ? (
    <View className="flex-row gap-4" style={{ minHeight }}>
      <View className="w-[55%]">
        {formats}
        {options}
      </View>
      <View className="flex-1">
        {outcome}
        {actions}
      </View>
    </View>
  ) : (
    <View style={{ minHeight }}>
      {formats}
      {outcome}
      {options}
      {actions}
    </View>
  );
}
