import { useState } from 'react';
import { Button, RenameDialog } from '@/components/ui';
import { PLACE_LIMIT, PLACE_NAME_LIMIT } from '@/constants';
import { freePlaceName } from '@/engine';
import { useToast } from '@/providers/ToastProvider';
import type { Place } from '@/types';

type SavePlaceButtonProps = { places: readonly Place[]; onSave: (name: string) => void };

export function SavePlaceButton({ places, onSave }: SavePlaceButtonProps) {
  const toast = useToast();
  const [isNaming, setIsNaming] = useState(false);

  function handlePress() {
    if (places.length < PLACE_LIMIT) setIsNaming(true);
    else toast(`A board holds ${PLACE_LIMIT} places. Delete one first.`);
  }

  return (
    <>
      <Button label="Save this place" icon="placeAdd" kind="text" onPress={handlePress} className="shrink" />
      <RenameDialog
        open={isNaming}
        title="Name this place"
        label="Name"
        initial={freePlaceName(places)}
        limit={PLACE_NAME_LIMIT}
        onSubmit={onSave}
        onClose={() => setIsNaming(false)}
      />
    </>
  );
}
