import { Button } from '@/components/ui';
import type { SearchResults } from '@/types';
import { shownTitle } from '@/model/notes';

import { CardList } from '../CardList';
import { HitCard } from './HitCard';

type Props = {
  results: SearchResults;
  query: string;
  onOpenNote: (id: string) => void;
  onOpenBoard: (id: string, itemId: string | null) => void;
  onMore: () => void;
};

export function HitList({ results, query, onOpenNote, onOpenBoard, onMore }: Props) {
  const notes = results.notes.map((hit) => ({
    id: `note-${hit.id}`,
    hit: { ...hit, title: shownTitle(hit.title, hit.preview) },
    icon: 'notes' as const,
    open: () => onOpenNote(hit.id),
  }));
  const boards = results.boards.map((hit) => ({
    id: `board-${hit.id}`,
    hit,
    icon: 'boards' as const,
    open: () => onOpenBoard(hit.id, hit.itemId),
  }));
  const isRecent = query === '';

  return (
    <CardList<(typeof notes | typeof boards)[number]>
      rows={[
        ...(notes.length > 0 ? [isRecent ? 'Recent notes' : 'Notes', ...notes] : []),
        ...(boards.length > 0 ? [isRecent ? 'Recent boards' : 'Boards', ...boards] : []),
      ]}
      footer={
        results.truncated ? (
          <Button label="Show older matches" kind="text" className="my-2 self-center" onPress={onMore} />
        ) : null
      }
      renderCard={({ hit, icon, open }) => <HitCard hit={hit} icon={icon} query={query} onPress={open} />}
    />
  );
}
