import { router } from 'expo-router';
import { View } from 'react-native';
import { AppText, Button, IconButton } from '@/components/ui';
import { useBackupReminder } from '@/hooks/data';

export function BackupReminder() {
  const { isDue, dismiss } = useBackupReminder();
  if (!isDue) return null;

  return (
    <View className="flex-row items-center pl-6 pr-2">
      <AppText variant="detail" tone="onSurfaceVariant" className="shrink">
        Some work has gone a month without a backup.
      </AppText>
      <Button label="Back up" kind="text" onPress={() => router.navigate('/settings')} />
      <View className="grow" />
      <IconButton label="Dismiss" icon="close" onPress={dismiss} />
    </View>
  );
}
