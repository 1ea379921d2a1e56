import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_400Regular_Italic } from '@expo-google-fonts/geist/400Regular_Italic';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { Geist_700Bold_Italic } from '@expo-google-fonts/geist/700Bold_Italic';
import { Kalam_400Regular } from '@expo-google-fonts/kalam/400Regular';
import { Kalam_700Bold } from '@expo-google-fonts/kalam/700Bold';

// Bold and italic are families of their own: phones do not pick a loaded font by weight.
export const TYPEFACE_FILES = {
  Kalam_700Bold,
  Kalam_400Regular,
  Geist_400Regular,
  Geist_700Bold,
  Geist_400Regular_Italic,
  Geist_700Bold_Italic,
};

export const TYPEFACES = {
  hand: 'Kalam_700Bold',
  board: 'Kalam_400Regular',
  sans: 'Geist_400Regular',
  sansBold: 'Geist_700Bold',
  sansItalic: 'Geist_400Regular_Italic',
  sansBoldItalic: 'Geist_700Bold_Italic',
} satisfies Record<string, keyof typeof TYPEFACE_FILES>;
