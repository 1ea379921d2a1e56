import { Kalam_400Regular } from '@expo-google-fonts/kalam/400Regular';
import { Kalam_700Bold } from '@expo-google-fonts/kalam/700Bold';

// Bold and italic are families of their own: phones do not pick a loaded font by weight.
// Geist's files are from its makers' `geist` 1.10.0, because the Google Fonts build draws ω as Ω.
export const TYPEFACE_FILES = {
  Kalam_700Bold,
  Kalam_400Regular,
  Geist_400Regular: require('@/assets/fonts/Geist-Regular.ttf'),
  Geist_700Bold: require('@/assets/fonts/Geist-Bold.ttf'),
  Geist_400Regular_Italic: require('@/assets/fonts/Geist-Italic.ttf'),
  Geist_700Bold_Italic: require('@/assets/fonts/Geist-BoldItalic.ttf'),
};

export const TYPEFACES = {
  hand: 'Kalam_700Bold',
  board: 'Kalam_400Regular',
  sans: 'Geist_400Regular',
  sansBold: 'Geist_700Bold',
  sansItalic: 'Geist_400Regular_Italic',
  sansBoldItalic: 'Geist_700Bold_Italic',
} satisfies Record<string, keyof typeof TYPEFACE_FILES>;
