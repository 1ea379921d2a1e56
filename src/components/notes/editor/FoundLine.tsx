import { useRef, useState, type ComponentRef } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';

import { sliceSpans, textOf, type Field } from '@/model/richText';

import { BODY_FONT_SIZE, BODY_LINE_HEIGHT, paddingOf, spanStyle } from './spanStyle';

export type LineView = ComponentRef<typeof View>;

/** Where a search found something. `onPlaced` is called when its line is laid out. */
export type Found = { key: number; offset: number; onPlaced: (line: LineView) => void };

type Props = { field: Field; found: Found };

/** A band behind the line. An input cannot tell where its lines are, so the text up to there is first set unseen. */
export function FoundLine({ field, found }: Props) {
  const { width } = useWindowDimensions();
  const [measured, setMeasured] = useState<{ width: number; bottom: number } | null>(null);
  const band = useRef<LineView>(null);

  if (measured?.width === width) {
    return (
      <View
        key="band"
        ref={band}
        testID="found-line"
        onLayout={() => band.current && found.onPlaced(band.current)}
        className="absolute -inset-x-1.5 rounded-md bg-primary-container"
        style={{ top: paddingOf(field) + measured.bottom - BODY_LINE_HEIGHT, height: BODY_LINE_HEIGHT }}
      />
    );
  }

  // Part of a word might still fit on the line above.
  const restOfWord = /^\S{1,30}(?!\S)/.exec(textOf(field.spans).slice(found.offset))?.[0].length ?? 1;
  return (
    <View aria-hidden className="absolute inset-x-0 opacity-0">
      <Text
        textBreakStrategy="simple"
        style={{ fontSize: BODY_FONT_SIZE, lineHeight: BODY_LINE_HEIGHT }}
        onLayout={({ nativeEvent }) => setMeasured({ width, bottom: nativeEvent.layout.height })}
      >
        {sliceSpans(field.spans, 0, found.offset + restOfWord).map((span, index) => (
          <Text key={index} style={spanStyle(span)}>
            {span.text}
          </Text>
        ))}
      </Text>
    </View>
  );
}
