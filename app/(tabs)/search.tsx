import { useState } from 'react';
import { Keyboard } from 'react-native';

import { HitList, SearchField } from '@/components/notes';
import { BlankState, ReadFailure, Screen, TabHeader } from '@/components/ui';
import { useSearch } from '@/hooks/search';
import { useOpenOnce } from '@/hooks/shell';

export default function SearchTab() {
  const openOnce = useOpenOnce();
  const [typed, setTyped] = useState('');
  const { data, failed, reload, showMore } = useSearch(typed);

  const hasHits = data && data.notes.length + data.boards.length > 0;

  function openNote(id: string, at: number | null) {
    Keyboard.dismiss();
    openOnce(() => ({ pathname: '/note/[id]', params: { id, ...(at !== null && { at }) } }));
  }

  function openBoard(id: string, item: string | null) {
    Keyboard.dismiss();
    openOnce(() => ({ pathname: '/board/[id]', params: { id, ...(item && { item }) } }));
  }

  return (
    <Screen>
      <TabHeader overline="Notes and boards" title="Search" />
      <SearchField value={typed} onChange={setTyped} />
      {failed && <ReadFailure title="Couldn't search" onRetry={reload} />}
      {hasHits && (
        <HitList
          key={data.query}
          results={data}
          query={data.query}
          onOpenNote={openNote}
          onOpenBoard={openBoard}
          onMore={showMore}
        />
      )}
      {data && !hasHits && data.query !== '' && (
        <BlankState title="Nothing found" hint="Try a shorter or different word." />
      )}
      {data && !hasHits && data.query === '' && (
        <BlankState title="Nothing here yet" hint="Your recent notes and boards will show here." />
      )}
    </Screen>
  );
}
