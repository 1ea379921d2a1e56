import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

type PillRowProps = { children: ReactNode };

export function PillRow({ children }: PillRowProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink grow-0"
      contentContainerClassName="items-center gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
