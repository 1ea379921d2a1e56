import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DetailHeader, IconButton } from '@/components/ui';
import type { BoardSession } from '@/session';
import { ZoomControls } from './ZoomControls';

type BoardHeaderProps = {
  title: string;
  /** Null while the board opens. */
  session: BoardSession | null;
  onOpen: (name: 'menu' | 'rename') => void;
  onBack: () => void;
};

export function BoardHeader({ title, session, onOpen, onBack }: BoardHeaderProps) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="border-b border-outline-variant bg-surface"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <DetailHeader title={title} onBack={onBack} onTitlePress={() => onOpen('rename')}>
        {session && <ZoomControls session={session} />}
        <IconButton label="More options" icon="more" onPress={() => onOpen('menu')} />
      </DetailHeader>
    </View>
  );
}
