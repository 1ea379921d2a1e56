import { View } from 'react-native';

import { AppText, PaperCard, type IconName } from '@/components/ui';
import { useToday } from '@/hooks/shell';
import type { SearchHit } from '@/types';
import { formatDate } from '@/utils/format';

import { FooterFact } from '../FooterFact';
import { Highlighted } from './Highlighted';

type Props = { hit: SearchHit; icon: IconName; query: string; onPress: () => void };

export function HitCard({ hit, icon, query, onPress }: Props) {
  const excerpt = hit.excerpt === hit.title ? '' : hit.excerpt;
  const date = formatDate(hit.updatedAt, useToday());

  return (
    <PaperCard id={hit.id} label={[hit.title, date, excerpt].filter(Boolean).join(', ')} onPress={onPress}>
      <AppText variant="title" numberOfLines={2}>
        <Highlighted text={hit.title} query={query} />
      </AppText>
      {excerpt !== '' && (
        <AppText variant="detail" tone="onSurfaceVariant" numberOfLines={2} className="mt-1">
          <Highlighted text={excerpt} query={query} />
        </AppText>
      )}
      <View className="mt-2.5">
        <FooterFact icon={icon} text={date} />
      </View>
    </PaperCard>
  );
}
