import { Text, type TextProps } from 'react-native';
import { usePalette, type ColorRole } from '@/theme';

const TEXT_CLASSES = {
  display: 'font-hand text-[36px] leading-[48px]',
  heading: 'font-hand text-[24px] leading-[32px]',
  title: 'font-hand text-[18px] leading-[26px]',
  action: 'font-hand text-[16px] leading-[24px]',
  tab: 'font-hand text-[13px] leading-[20px]',
  body: 'font-sans text-[16px] leading-[24px]',
  detail: 'font-sans text-[14px] leading-[20px]',
  caption: 'font-sans text-[12px] leading-[16px]',
  overline: 'font-sans text-[12px] uppercase leading-[16px] tracking-[0.6px]',
};

type AppTextProps = TextProps & { variant?: keyof typeof TEXT_CLASSES; tone?: ColorRole };

export function AppText({ variant = 'body', tone = 'onSurface', className = '', style, ...rest }: AppTextProps) {
  const { colors } = usePalette();
  return (
    <Text className={`${TEXT_CLASSES[variant]} ${className}`} style={[{ color: colors[tone] }, style]} {...rest} />
  );
}
