import { memo } from 'react';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';
import { textOf } from '@/model/richText';

import { FoundLine, type Found } from './FoundLine';
import { SpanInput } from './SpanInput';
import type { SpanInputProps } from './spanInputProps';

type Props = Omit<SpanInputProps, 'label'> & { found?: Found; onHeight: (key: number, height: number) => void };

/** The input keeps its place in the tree with or without a box, so gaining one does not remount it. */
export const FieldRow = memo(function FieldRow({ found, onHeight, ...input }: Props) {
  const { editor, field } = input;
  const isItem = field.type === 'check';

  return (
    <View className="flex-row items-start" onLayout={(event) => onHeight(field.key, event.nativeEvent.layout.height)}>
      {isItem && (
        <Touchable
          role="checkbox"
          aria-checked={field.checked}
          aria-label={textOf(field.spans).trim() || 'Empty item'}
          onPress={() => editor.toggleTick(field.key)}
          className="-ml-3.5 h-12 w-12 items-center justify-center overflow-hidden rounded-full"
        >
          <Icon
            name={field.checked ? 'checkboxChecked' : 'checkbox'}
            color={field.checked ? 'primary' : 'onSurfaceVariant'}
          />
        </Touchable>
      )}
      {found && (
        <View pointerEvents="none" className={`absolute inset-y-0 right-0 ${isItem ? 'left-[34px]' : 'left-0'}`}>
          <FoundLine field={field} found={found} />
        </View>
      )}
      <SpanInput {...input} label={isItem ? 'Checklist item' : 'Note text'} />
    </View>
  );
});
