import { View } from 'react-native';
import { AppText, IconButton } from '@/components/ui';
import type { ExportChoices, ExportSource, PreviewState } from '@/hooks/export';
import { describeFlaws, describeLimit, describePlan } from './wording';

type ExportSummaryProps = { preview: PreviewState; source: ExportSource; choices: ExportChoices };

export function ExportSummary({ preview: { plan, page, turnTo }, source, choices }: ExportSummaryProps) {
  const pageCount = plan?.previews.length ?? 0;
  const isPaged = pageCount > 1;
  const remark = isPaged ? `Page ${page + 1}` : describeLimit(plan, choices.scale);

  return (
    <View className="min-h-12 flex-row items-center">
      {isPaged && (
        <IconButton label="Previous page" icon="previous" disabled={page === 0} onPress={() => turnTo(page - 1)} />
      )}
      <View aria-live="polite" className="flex-1 py-1">
        <AppText variant="detail" className="text-center">
          {describePlan(plan)}
        </AppText>
        {remark && (
          <AppText variant="caption" tone={plan ? 'onSurfaceVariant' : 'error'} className="text-center">
            {remark}
          </AppText>
        )}
        {describeFlaws(source, choices.format).map((flaw) => (
          <AppText key={flaw} variant="caption" tone="error" className="text-center">
            {flaw}
          </AppText>
        ))}
      </View>
      {isPaged && (
        <IconButton
          label="Next page"
          icon="chevron"
          disabled={page + 1 === pageCount}
          onPress={() => turnTo(page + 1)}
        />
      )}
    </View>
  );
}
