import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, IconButton, ModalLayer, Screen } from '@/components/ui';

type CoverPageProps = { title: string; action: ReactNode; onClose: () => void; children: ReactNode };

/** A whole screen that lies over the board, which stays open beneath it. */
export function CoverPage({ title, action, onClose, children }: CoverPageProps) {
  return (
    <ModalLayer onClose={onClose}>
      <Screen>
        <View role="dialog" aria-label={title} className="flex-1">
          <View className="min-h-[52px] flex-row items-center px-1">
            <IconButton label="Close" icon="close" onPress={onClose} />
            <AppText variant="title" role="heading" numberOfLines={1} className="flex-1 px-1 pt-1">
              {title}
            </AppText>
            {action}
          </View>
          {children}
        </View>
      </Screen>
    </ModalLayer>
  );
}
