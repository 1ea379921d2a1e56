import { useState } from 'react';
import { View } from 'react-native';
import { Menu, RenameDialog, SectionHeading, type MenuItem } from '@/components/ui';
import { PLACE_NAME_LIMIT } from '@/constants';
import type { PictureSource, usePlaces } from '@/hooks/overview';
import type { Bounds, Place, Point } from '@/types';
import { PlaceRow } from './PlaceRow';

type PlaceListProps = {
  places: readonly Place[];
  pictureOf: (box: Bounds) => PictureSource;
  edits: ReturnType<typeof usePlaces>;
  onVisit: (place: Place) => void;
};

export function PlaceList({ places, pictureOf, edits, onVisit }: PlaceListProps) {
  const [menu, setMenu] = useState<{ place: Place; at: Point } | null>(null);
  const [renaming, setRenaming] = useState<Place | null>(null);
  if (places.length === 0) return null;

  const itemsFor = (place: Place): MenuItem[] => [
    { label: 'Rename', icon: 'rename', onPress: () => setRenaming(place) },
    { label: 'Delete', icon: 'trash', destructive: true, onPress: () => edits.remove(place) },
  ];

  return (
    <View>
      <View className="px-1">
        <SectionHeading title="Places" />
      </View>
      {places.map((place, index) => (
        <PlaceRow
          key={place.id}
          name={place.name}
          picture={pictureOf(place.area)}
          index={index}
          count={places.length}
          onPress={() => onVisit(place)}
          onMove={edits.move}
          onMenu={(at) => setMenu({ place, at })}
        />
      ))}
      {menu && <Menu anchor={menu.at} items={itemsFor(menu.place)} onClose={() => setMenu(null)} />}
      {renaming && (
        <RenameDialog
          open
          title="Rename place"
          label="Name"
          initial={renaming.name}
          limit={PLACE_NAME_LIMIT}
          onSubmit={(name) => edits.rename(renaming, name)}
          onClose={() => setRenaming(null)}
        />
      )}
    </View>
  );
}
