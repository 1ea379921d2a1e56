import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../primitives/AppText';
import { IconButton } from '../primitives/IconButton';
import { Touchable } from '../primitives/Touchable';

type DetailHeaderProps = { title?: string; onBack: () => void; onTitlePress?: () => void; children?: ReactNode };

export function DetailHeader({ title, onBack, onTitlePress, children }: DetailHeaderProps) {
  const heading = title && (
    <AppText variant="title" role={onTitlePress ? undefined : 'heading'} numberOfLines={1} className="px-1 pt-1">
      {title}
    </AppText>
  );
  return (
    <View className="h-[52px] flex-row items-center px-1">
      <IconButton label="Back" icon="back" onPress={onBack} />
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} className="h-12 flex-1 justify-center rounded-xl">
          {heading}
        </Touchable>
      ) : (
        <View className="flex-1">{heading}</View>
      )}
      {children}
    </View>
  );
}
