import { ScrollView, View } from 'react-native';
import { AboutNote, PenColorSetting, PenWidthSetting, StorageSettings, ThemeSetting } from '@/components/settings';
import { Screen, SettingGroup, TabHeader } from '@/components/ui';

export default function SettingsTab() {
  return (
    <Screen>
      <ScrollView contentContainerClassName="pb-8">
        <TabHeader overline="Make it yours" title="Settings" />
        <View className="max-w-2xl px-5">
          <SettingGroup title="Look and ink">
            <ThemeSetting />
            <PenColorSetting />
            <PenWidthSetting />
          </SettingGroup>
          <StorageSettings />
          <AboutNote />
        </View>
      </ScrollView>
    </Screen>
  );
}
