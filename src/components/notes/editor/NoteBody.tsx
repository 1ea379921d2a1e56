import { useCallback, useState, useSyncExternalStore } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { blocksOf, lengthOf, windowFields, type Field, type SpanEditor } from '@/model/richText';

import { FieldRow } from './FieldRow';
import type { Found } from './FoundLine';
import { BODY_LINE_HEIGHT, paddingOf } from './spanStyle';

const OVERSCAN = 800;
const TYPICAL_LETTER_WIDTH = 8.5;
const WIDEST_PAGE = 768;

function guessHeight(field: Field, pageWidth: number) {
  const linesOf = (length: number) => Math.max(1, Math.ceil((length * TYPICAL_LETTER_WIDTH) / pageWidth));
  const lines = blocksOf(field).reduce((sum, { spans }) => sum + linesOf(lengthOf(spans)), 0);
  return lines * BODY_LINE_HEIGHT + 2 * paddingOf(field);
}

/** `scrollTop` is null until the page has scrolled. */
type Props = { editor: SpanEditor; scrollTop: number | null; found?: Found };

/** List components unmount or recycle a row without regard for the keyboard, so this keeps its own window. */
export function NoteBody({ editor, scrollTop, found }: Props) {
  const { fields, selection, placement } = useSyncExternalStore(editor.subscribe, editor.getState);
  const screen = useWindowDimensions();
  const [heights] = useState(() => new Map<number, number>());
  const rememberHeight = useCallback((key: number, height: number) => void heights.set(key, height), [heights]);

  const heightOf = (field: Field) => heights.get(field.key) || guessHeight(field, Math.min(screen.width, WIDEST_PAGE));
  // The fields above a found one are measured before the page goes there, or they would push it out of view.
  const foundIndex = found ? fields.findIndex(({ key }) => key === found.key) : 0;
  const foundTop = fields.slice(0, foundIndex).reduce((sum, field) => sum + heightOf(field), 0);
  const top = scrollTop ?? Math.max(0, foundTop - screen.height);
  const rows = windowFields(fields, {
    top: top - OVERSCAN,
    bottom: top + screen.height + OVERSCAN,
    keptKey: selection?.key ?? found?.key,
    heightOf,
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
        found={row.field.key === found?.key ? found : undefined}
        placeholder={fields.length === 1 && row.field.type === 'paragraph' ? 'Start writing' : undefined}
        onHeight={rememberHeight}
      />
    ),
  );
}
