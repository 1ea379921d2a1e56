import { useRef } from 'react';
import { TextInput, View, type TextInputInstance } from 'react-native';

import { Icon, IconButton } from '@/components/ui';
import { TITLE_LIMIT } from '@/constants';
import { usePalette } from '@/theme';

const LABEL = 'Search notes and boards';

type Props = { value: string; onChange: (value: string) => void };

export function SearchField({ value, onChange }: Props) {
  const { colors } = usePalette();
  const input = useRef<TextInputInstance>(null);

  function clear() {
    onChange('');
    input.current?.focus();
  }

  return (
    <View className="mx-4 my-1 flex-row items-center rounded-full border border-outline-variant bg-surface-container-low pl-4 pr-1 web:focus-within:border-primary">
      <Icon name="search" size={20} color="onSurfaceVariant" />
      <TextInput
        ref={input}
        aria-label={LABEL}
        value={value}
        onChangeText={onChange}
        maxLength={TITLE_LIMIT}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        placeholder={LABEL}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        className="min-h-[52px] min-w-0 flex-1 px-3 font-sans text-[16px] text-on-surface web:caret-primary web:outline-none"
      />
      {value !== '' && <IconButton label="Clear search" icon="close" onPress={clear} />}
    </View>
  );
}
