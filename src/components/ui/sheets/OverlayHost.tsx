import { PortalProvider } from '@gorhom/portal';
import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const CoverContext = createContext<(() => () => void) | null>(null);

type OverlayHostProps = { children: ReactNode };

/** Menus, sheets and dialogs are drawn above its children. Android has no modal flag, so it hides them from TalkBack. */
export function OverlayHost({ children }: OverlayHostProps) {
  const [covers, setCovers] = useState(0);
  const cover = useCallback(() => {
    setCovers((count) => count + 1);
    return () => setCovers((count) => count - 1);
  }, []);
  return (
    <CoverContext value={cover}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={covers ? 'no-hide-descendants' : 'auto'}
          className="flex-1"
        >
          {children}
        </View>
      </PortalProvider>
    </CoverContext>
  );
}

/** The function returned marks the screens as covered, and returns one that uncovers them. */
export function useCover() {
  const cover = use(CoverContext);
  if (!cover) throw new Error('Menus, sheets and dialogs need an OverlayHost above them.');
  return cover;
}
