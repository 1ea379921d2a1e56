import { useEffect, useLayoutEffect, useRef } from 'react';

import { TYPEFACES, usePalette } from '@/theme';

import type { SpanInputProps } from './spanInputProps';
import { BODY_FONT_SIZE, BODY_LINE_HEIGHT, inkRoleOf, paddingOf } from './spanStyle';
import { bindEditable, type Editable } from './web/bindEditable';

export function SpanInput({ editor, field, placement, label, placeholder }: SpanInputProps) {
  const { colors } = usePalette();
  const root = useRef<HTMLDivElement>(null);
  const editable = useRef<Editable>(null);

  useLayoutEffect(() => {
    if (root.current) editable.current = bindEditable(root.current, editor, field.key);
    return editable.current?.unbind;
  }, [editor, field.key]);

  useLayoutEffect(() => editable.current?.paint(), [field]);

  useEffect(() => {
    if (placement !== null) editable.current?.takeSelection();
  }, [placement]);

  return (
    <div
      style={{
        flex: 1,
        minWidth: 0,
        position: 'relative',
        fontFamily: TYPEFACES.sans,
        fontSize: BODY_FONT_SIZE,
        lineHeight: `${BODY_LINE_HEIGHT}px`,
      }}
    >
      {placeholder && field.spans.length === 0 && (
        <div aria-hidden style={{ position: 'absolute', pointerEvents: 'none', color: colors.onSurfaceVariant }}>
          {placeholder}
        </div>
      )}
      <div
        ref={root}
        role="textbox"
        aria-label={label}
        aria-multiline
        contentEditable
        translate="no"
        style={{
          paddingBlock: paddingOf(field),
          outline: 'none',
          whiteSpace: 'pre-wrap',
          overflowWrap: 'anywhere',
          fontSynthesisWeight: 'none',
          color: colors[inkRoleOf(field)],
          caretColor: colors.primary,
        }}
      />
    </div>
  );
}
