import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { useIsWindowShort } from './useIsWindowShort';

type BottomTabsProps = {
  tabs: readonly { route: string; label: string; icon: IconName }[];
  active: string;
  onSelect: (route: string) => void;
};

export function BottomTabs({ tabs, active, onSelect }: BottomTabsProps) {
  const { bottom } = useSafeAreaInsets();
  const isShort = useIsWindowShort();
  return (
    <View
      role="tablist"
      className="flex-row justify-center border-t border-outline-variant bg-surface"
      style={{ paddingBottom: bottom }}
    >
      {tabs.map(({ route, label, icon }) => (
        <Touchable
          key={route}
          role="tab"
          aria-selected={route === active}
          onPress={() => onSelect(route)}
          className={`max-w-40 flex-1 items-center ${isShort ? 'min-h-12 flex-row justify-center gap-1' : 'pb-1 pt-2'}`}
        >
          <View className={`h-8 items-center justify-center ${isShort ? 'w-12' : 'w-16'}`}>
            {route === active && <View className="absolute inset-0 rounded-full bg-primary-container" />}
            <Icon name={icon} color={route === active ? 'onPrimaryContainer' : 'onSurfaceVariant'} />
          </View>
          <AppText
            variant="tab"
            tone={route === active ? 'onSurface' : 'onSurfaceVariant'}
            maxFontSizeMultiplier={1.4}
            className="mt-0.5"
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
