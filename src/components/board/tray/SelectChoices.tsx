import { useRef, type ComponentRef } from 'react';
import { View } from 'react-native';
import { AppText, IconButton } from '@/components/ui';
import { InkButton } from './InkButton';
import { SizeButton } from './SizeButton';
import type { TrayProps } from './trayProps';

export function SelectChoices(props: TrayProps) {
  const { session, state, shown, paper, onColorSheet, onSelectionMenu } = props;
  const more = useRef<ComponentRef<typeof View>>(null);

  if (state.selected.length === 0) {
    return (
      <>
        {state.canPaste && <IconButton label="Paste" icon="paste" onPress={session.paste} />}
        <AppText variant="caption" tone="onSurfaceVariant" allowFontScaling={false} className="flex-1 px-3">
          Tap to select.{'\n'}Hold, then drag, to lasso.
        </AppText>
      </>
    );
  }

  const openMenu = () => more.current?.measureInWindow((x, y) => onSelectionMenu({ x, y }));

  return (
    <>
      <InkButton shown={shown} paper={paper} onPress={onColorSheet} />
      <SizeButton {...props} />
      <IconButton label="Duplicate" icon="duplicate" onPress={session.duplicateSelection} />
      <IconButton label="Delete" icon="trash" color="error" onPress={session.removeSelection} />
      <View ref={more} collapsable={false}>
        <IconButton label="More actions" icon="moreHorizontal" onPress={openMenu} />
      </View>
    </>
  );
}
