import { View } from 'react-native';
import { AppText } from '@/components/ui';
import type { ExportPlan } from '@/hooks/export';
import { countOf } from '@/utils/format';
import { describeLimit, describePlan } from './wording';

type ExportSummaryProps = { plan: ExportPlan | null; wantedScale: number; unreadable: number };

export function ExportSummary({ plan, wantedScale, unreadable }: ExportSummaryProps) {
  const limit = describeLimit(plan, wantedScale);

  return (
    <View aria-live="polite">
      <AppText variant="detail" className="text-center">
        {describePlan(plan)}
      </AppText>
      {limit && (
        <AppText variant="caption" tone={plan ? 'onSurfaceVariant' : 'error'} className="text-center">
          {limit}
        </AppText>
      )}
      {unreadable > 0 && (
        <AppText variant="caption" tone="error" className="text-center">
          {`${countOf(unreadable, 'item')} couldn't be read and will be missing.`}
        </AppText>
      )}
    </View>
  );
}
