import Constants from 'expo-constants';
import { View } from 'react-native';
import { AppText, Icon, SettingGroup } from '@/components/ui';

export function AboutNote() {
  const { name, version } = Constants.expoConfig ?? {};
  return (
    <>
      <SettingGroup title="About">
        <View className="flex-row gap-3 px-1 py-3">
          <View className="pt-0.5">
            <Icon name="shield" size={20} />
          </View>
          <View className="flex-1 gap-1">
            <AppText>Data stays on this device</AppText>
            <AppText variant="detail" tone="onSurfaceVariant">
              There is no account and no cloud copy. Uninstalling the app or losing the phone loses whatever you have
              not backed up.
            </AppText>
          </View>
        </View>
      </SettingGroup>
      <View className="mt-6 flex-row flex-wrap items-baseline justify-center gap-x-1.5">
        <AppText variant="action" tone="onSurfaceVariant">
          {name}
        </AppText>
        <AppText variant="caption" tone="onSurfaceVariant">
          · v{version}
        </AppText>
      </View>
    </>
  );
}
