import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExportSheet, type ExportRequest } from '@/components/export';
import { DetailHeader, IconButton, Menu, RenameDialog, type MenuItem } from '@/components/ui';
import { TITLE_LIMIT } from '@/constants';
import type { Board } from '@/types';

/** What the header has open over the board. */
export type HeaderPopup = 'menu' | 'rename' | ExportRequest;

type BoardHeaderProps = {
  board: Board;
  popup: HeaderPopup | null;
  undoByTouch: boolean;
  onPopup: (popup: HeaderPopup | null) => void;
  onExport: (format: ExportRequest['format']) => void;
  onUpdate: (changes: Partial<Pick<Board, 'title' | 'background'>>) => void;
  onToggleUndoByTouch: () => void;
  onBack: () => void;
};

export function BoardHeader(props: BoardHeaderProps) {
  const { board, popup, undoByTouch, onPopup, onExport, onUpdate, onToggleUndoByTouch, onBack } = props;
  const { top, left, right } = useSafeAreaInsets();
  const isWhite = board.background === 'white';
  const close = () => onPopup(null);

  const items: MenuItem[] = [
    { label: 'Export PNG', icon: 'image', onPress: () => onExport('png') },
    { label: 'Export PDF', icon: 'document', onPress: () => onExport('pdf') },
    { label: 'Share', icon: 'share', onPress: () => onExport('png') },
    { label: 'Rename', icon: 'rename', onPress: () => onPopup('rename') },
    {
      label: 'White background',
      icon: 'paper',
      checked: isWhite,
      onPress: () => onUpdate({ background: isWhite ? 'theme' : 'white' }),
    },
    { label: 'Undo by touch', icon: 'finger', checked: undoByTouch, onPress: onToggleUndoByTouch },
  ];

  return (
    <View
      className="border-b border-outline-variant bg-surface"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <DetailHeader title={board.title} onBack={onBack} onTitlePress={() => onPopup('rename')}>
        <IconButton label="More options" icon="more" onPress={() => onPopup('menu')} />
      </DetailHeader>
      <Menu anchor={popup === 'menu' ? 'header' : null} items={items} onClose={close} />
      <RenameDialog
        open={popup === 'rename'}
        title="Rename board"
        label="Title"
        initial={board.title}
        limit={TITLE_LIMIT}
        onSubmit={(title) => onUpdate({ title })}
        onClose={close}
      />
      <ExportSheet request={typeof popup === 'object' ? popup : null} onClose={close} />
    </View>
  );
}
