import { useCallback, useState, useSyncExternalStore } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { blocksOf, lengthOf, windowFields, type Field, type SpanEditor } from '@/model/richText';

import { FieldRow } from './FieldRow';
import { BODY_LINE_HEIGHT, paddingOf } from './spanStyle';

const OVERSCAN = 800;
const TYPICAL_LINE_LENGTH = 45;

function guessHeight(field: Field) {
  const lines = Math.max(blocksOf(field).length, Math.ceil(lengthOf(field.spans) / TYPICAL_LINE_LENGTH));
  return lines * BODY_LINE_HEIGHT + 2 * paddingOf(field);
}

type Props = { editor: SpanEditor; scrollTop: number };

/** List components unmount or recycle a row without regard for the keyboard, so this keeps its own window. */
export function NoteBody({ editor, scrollTop }: Props) {
  const { fields, selection, placement } = useSyncExternalStore(editor.subscribe, editor.getState);
  const { height: screenHeight } = useWindowDimensions();
  const [heights] = useState(() => new Map<number, number>());
  const rememberHeight = useCallback((key: number, height: number) => void heights.set(key, height), [heights]);

  const rows = windowFields(fields, {
    top: scrollTop - OVERSCAN,
    bottom: scrollTop + screenHeight + OVERSCAN,
    keptKey: selection?.key,
    heightOf: (field) => heights.get(field.key) || guessHeight(field),
  });

  return rows.map((row, position) =>
    'gap' in row ? (
      <View key={`gap-${position}`} style={{ height: row.gap }} />
    ) : (
      <FieldRow
        key={row.field.key}
        editor={editor}
        field={row.field}
        placement={row.field.key === placement?.key ? placement : null}
        placeholder={fields.length === 1 && row.field.type === 'paragraph' ? 'Start writing' : undefined}
        onHeight={rememberHeight}
      />
    ),
  );
}
