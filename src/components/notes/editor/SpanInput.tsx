import { useRef } from 'react';
import { Platform, Text, TextInput, type TextInputInstance } from 'react-native';

import { useAwaitsHardwareBackspace, useBackspaceAtStart, useIsRestyling, useNativeText } from '@/hooks/notes';
import { TYPEFACES, usePalette } from '@/theme';
import { NO_MARKS, UNSEEN } from '@/model/richText';

import type { SpanInputProps } from './spanInputProps';
import { BODY_FONT_SIZE, BODY_LINE_HEIGHT, inkRoleOf, paddingOf, spanStyle } from './spanStyle';

export function SpanInput({ editor, field, placement, label, placeholder }: SpanInputProps) {
  const { colors } = usePalette();
  const input = useRef<TextInputInstance>(null);
  const isRestyling = useIsRestyling(field);
  // A placeholder marks a lone paragraph, at whose start Backspace has nothing to do.
  const awaitsBackspace = useAwaitsHardwareBackspace(editor, field.key) && !placeholder;
  const lead = isRestyling || awaitsBackspace ? UNSEEN : '';
  const native = useNativeText({ editor, field, placement, lead, input });
  const backspace = useBackspaceAtStart(editor, field.key);
  const leadSpans = lead ? [{ ...NO_MARKS, text: lead }] : [];
  const spans = native.echo === null ? [...leadSpans, ...field.spans] : [{ ...NO_MARKS, text: native.echo }];

  return (
    <TextInput
      ref={input}
      aria-label={label}
      multiline
      scrollEnabled={false}
      disableFullscreenUI
      placeholder={placeholder}
      placeholderTextColor={colors.onSurfaceVariant}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.secondaryContainer}
      onChange={(event) => {
        backspace.noteTextChange();
        native.onChange(event);
      }}
      onKeyPress={backspace.onKeyPress}
      onFocus={native.onFocus}
      onSelectionChange={native.onSelectionChange}
      style={{
        flex: 1,
        padding: 0,
        paddingVertical: paddingOf(field),
        textAlignVertical: 'top',
        fontFamily: TYPEFACES.sans,
        fontSize: BODY_FONT_SIZE,
        lineHeight: BODY_LINE_HEIGHT,
        color: colors[inkRoleOf(field)],
      }}
    >
      {spans.map((span, index) => (
        <Text key={index} style={spanStyle(span)}>
          {span.text}
        </Text>
      ))}
    </TextInput>
  );
}
