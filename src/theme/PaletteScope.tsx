import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import palette from './palette.json';

export type Scheme = keyof typeof palette;
export type ColorRole = keyof typeof palette.light;

function themeFor(scheme: Scheme) {
  const colors = palette[scheme];
  const variables = vars(Object.fromEntries(Object.entries(colors).map(([role, color]) => [`--${role}`, color])));
  return { scheme, colors, variables };
}

const THEMES = { light: themeFor('light'), dark: themeFor('dark') };
const PaletteContext = createContext(THEMES.light);

type PaletteScopeProps = { scheme: Scheme; children: ReactNode };

/** One palette feeds both the class names' variables and `usePalette`. */
export function PaletteScope({ scheme, children }: PaletteScopeProps) {
  const theme = THEMES[scheme];
  return (
    <PaletteContext value={theme}>
      <View style={[{ flex: 1, backgroundColor: theme.colors.surface }, theme.variables]}>{children}</View>
    </PaletteContext>
  );
}

export function usePalette() {
  return use(PaletteContext);
}
