import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/theme';

/** A null `fraction` is work of unknown length. */
type ProgressBarProps = { label: string; fraction: number | null };

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const { primary } = usePalette().colors;
  if (fraction === null) return <ActivityIndicator aria-label={label} color={primary} />;
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 self-stretch overflow-hidden rounded-full bg-surface-container-highest"
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
