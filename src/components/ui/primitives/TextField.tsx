import type { ComponentType } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { TYPEFACES, usePalette } from '@/theme';
import { AppText } from './AppText';

const FONT_FAMILY = Platform.OS === 'web' ? `${TYPEFACES.sans}, sans-serif` : TYPEFACES.sans;

type TextFieldProps = TextInputProps & { label: string; error?: string | null; input?: ComponentType<TextInputProps> };

export function TextField({ label, error, input: Field = TextInput, ...rest }: TextFieldProps) {
  const { colors } = usePalette();
  const box = {
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: error ? colors.error : colors.outline,
  };
  return (
    <View className="gap-1">
      <AppText variant="caption" tone="onSurfaceVariant">
        {label}
      </AppText>
      <Field
        aria-label={label}
        cursorColor={colors.primary}
        style={{
          ...box,
          color: colors.onSurface,
          fontFamily: FONT_FAMILY,
          fontSize: 16,
          outlineColor: colors.primary,
        }}
        {...rest}
      />
      {!!error && (
        <AppText variant="caption" tone="error" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}
