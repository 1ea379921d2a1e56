import { Platform, View } from 'react-native';
import { AppText, Icon, Sheet, SwitchRow, type IconName } from '@/components/ui';
import { TOOL_KEYS, TOOL_LABELS } from '@/constants';
import { TOOL_NAMES } from '@/engine';
import { usePreferences } from '@/providers/PreferencesProvider';

type Tip = { icon: IconName; title: string; how: string };

const GESTURES: Tip[] = [
  {
    icon: 'gestures',
    title: 'Move and zoom',
    how: 'Drag or pinch with two fingers. Pinch on past 10% for the overview.',
  },
  { icon: 'undo', title: 'Undo and redo', how: 'Tap with two fingers to undo, and with three to redo.' },
  { icon: 'wholeItems', title: 'Make a shape', how: 'Rest at the end of a stroke. One undo gives the stroke back.' },
  { icon: 'lasso', title: 'Lasso', how: 'With Select, hold and then drag a loop. A stylus need not hold.' },
  { icon: 'text', title: 'Label', how: 'Tap a selected shape or arrow and type. A + beside a shape adds the next.' },
];

const toolKeys = TOOL_NAMES.map((tool) => `${TOOL_KEYS[tool].toUpperCase()} ${TOOL_LABELS[tool].toLowerCase()}`);
const SHORTCUTS: Tip = {
  icon: 'keyboard',
  title: 'Keys',
  how: `${toolKeys.join(', ')}. Ctrl or ⌘ with Z, Y, C, X, V, A or D.`,
};
const TIPS = Platform.OS === 'web' ? [...GESTURES, SHORTCUTS] : GESTURES;

type GesturesSheetProps = { open: boolean; onClose: () => void };

export function GesturesSheet({ open, onClose }: GesturesSheetProps) {
  const { preferences, setPreferences } = usePreferences();
  return (
    <Sheet open={open} title="Gestures" onClose={onClose}>
      {TIPS.map(({ icon, title, how }) => (
        <View key={title} accessible className="flex-row items-center gap-4 px-1 py-1.5">
          <Icon name={icon} />
          <View className="flex-1">
            <AppText variant="action">{title}</AppText>
            <AppText variant="detail" tone="onSurfaceVariant">
              {how}
            </AppText>
          </View>
        </View>
      ))}
      <View className="my-1 h-px bg-outline-variant" />
      <SwitchRow
        label="Undo by touch"
        checked={preferences.undoByTouch}
        onChange={(undoByTouch) => setPreferences({ undoByTouch })}
      />
    </Sheet>
  );
}
