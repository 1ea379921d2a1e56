import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui';
import type { SearchResults } from '@/types';
import { shownTitle } from '@/model/notes';
import { shieldTap } from '@/utils/taps';

import { CardList } from '../CardList';
import { HitCard } from './HitCard';

/** So that one board full of matches does not bury the next. */
const TEXTS_AT_FIRST = 3;

type Row = { id: string; card: ReactElement };

type Props = {
  results: SearchResults;
  query: string;
  onOpenNote: (id: string, matchAt: number | null) => void;
  onOpenBoard: (id: string, itemId: string | null) => void;
  onMore: () => void;
};

export function HitList({ results, query, onOpenNote, onOpenBoard, onMore }: Props) {
  const [unfoldedIds, setUnfoldedIds] = useState<readonly string[]>([]);

  function noteRow(note: SearchResults['notes'][number]): Row {
    const hit = { ...note, title: shownTitle(note.title, note.preview) };
    const open = () => onOpenNote(note.id, note.matchAt);
    return { id: `note-${note.id}`, card: <HitCard hit={hit} icon="notes" query={query} onPress={open} /> };
  }

  /** A card for each matching text, or one for the board when it has none. */
  function boardRows(board: SearchResults['boards'][number]): Row[] {
    const texts = board.texts.length > 0 ? board.texts : [{ itemId: null, excerpt: '' }];
    const shown = unfoldedIds.includes(board.id) ? texts : texts.slice(0, TEXTS_AT_FIRST);
    const rows = shown.map(({ itemId, excerpt }) => {
      const open = () => onOpenBoard(board.id, itemId);
      const card = <HitCard hit={{ ...board, excerpt }} icon="boards" query={query} onPress={open} />;
      return { id: `board-${board.id}-${itemId}`, card };
    });
    if (shown.length === texts.length) return rows;

    const label = `Show ${texts.length - shown.length} more on this board`;
    const unfold = () => setUnfoldedIds([...unfoldedIds, board.id]);
    return [...rows, { id: `more-${board.id}`, card: <MoreButton label={label} onPress={unfold} /> }];
  }

  const notes = results.notes.map(noteRow);
  const boards = results.boards.flatMap(boardRows);
  const isRecent = query === '';

  return (
    <CardList<Row>
      rows={[
        ...(notes.length > 0 ? [isRecent ? 'Recent notes' : 'Notes', ...notes] : []),
        ...(boards.length > 0 ? [isRecent ? 'Recent boards' : 'Boards', ...boards] : []),
      ]}
      footer={results.truncated ? <MoreButton label="Show older matches" onPress={onMore} /> : null}
      renderCard={({ card }) => card}
    />
  );
}

/** Cards take its place, under the finger. */
function MoreButton({ label, onPress }: { label: string; onPress: () => void }) {
  function showMore() {
    shieldTap();
    onPress();
  }
  return <Button label={label} kind="text" className="self-center" onPress={showMore} />;
}
