import { loadData, Skia, type SkTypeface } from '@shopify/react-native-skia';

// Required on use, so that importing the painter needs no asset loader.
const FACE_FILES = {
  hand: () => require('@expo-google-fonts/kalam/400Regular/Kalam_400Regular.ttf'),
  handBold: () => require('@expo-google-fonts/kalam/700Bold/Kalam_700Bold.ttf'),
  sans: () => require('@/assets/fonts/Geist-Regular.ttf'),
  sansBold: () => require('@/assets/fonts/Geist-Bold.ttf'),
  sansItalic: () => require('@/assets/fonts/Geist-Italic.ttf'),
  sansBoldItalic: () => require('@/assets/fonts/Geist-BoldItalic.ttf'),
} satisfies Record<string, () => number>;

/** A typeface that ships with the app on every platform. */
export type Face = keyof typeof FACE_FILES;

export function readFace(face: Face): Promise<SkTypeface | null> {
  return loadData(FACE_FILES[face](), (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
}
