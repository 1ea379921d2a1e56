import { View } from 'react-native';
import { AppText, Button, IconButton, Panel } from '@/components/ui';
import type { ShownStyle, Toolbox } from '@/engine';
import type { BoardSession, SessionState } from '@/session';
import { ShapeBar } from './ShapeBar';
import { StyleButtons, type StyleSheetName } from './StyleButtons';
import { ToolTray } from './ToolTray';

type BottomBarsProps = {
  session: BoardSession;
  state: SessionState;
  shown: ShownStyle;
  onChoose: (choice: Partial<Pick<Toolbox, 'tool' | 'shape'>>) => void;
  onOpen: (sheet: StyleSheetName) => void;
};

export function BottomBars({ session, state, shown, onChoose, onOpen }: BottomBarsProps) {
  const { toolbox, selected, draft } = state;
  const styleButtons = <StyleButtons shown={shown} onOpen={onOpen} />;

  if (draft) {
    return (
      <Panel className="mb-2 flex-row items-center gap-1 self-center px-2 py-1">
        {styleButtons}
        <Button label="Done" kind="text" onPress={session.finishTyping} />
      </Panel>
    );
  }

  return (
    <View pointerEvents="box-none" className="items-center gap-2 pb-3">
      {toolbox.tool === 'shape' && <ShapeBar chosen={toolbox.shape} onChoose={(shape) => onChoose({ shape })} />}
      {toolbox.tool === 'select' && state.itemCount > 0 && (
        <View pointerEvents="none" className="rounded-full bg-surface-container px-3 py-1">
          <AppText variant="caption" tone="onSurfaceVariant" aria-live="polite">
            {selected.length > 0
              ? `${selected.length.toLocaleString()} selected`
              : 'Tap to select. Hold, then drag, to lasso.'}
          </AppText>
        </View>
      )}
      <ToolTray
        toolbox={toolbox}
        canUndo={state.canUndo}
        canRedo={state.canRedo}
        onChoose={(tool) => onChoose({ tool })}
        onUndo={session.undo}
        onRedo={session.redo}
      >
        {styleButtons}
        {selected.length > 0 && (
          <>
            <IconButton label="Duplicate" icon="copy" onPress={session.duplicateSelection} />
            <IconButton label="Delete" icon="trash" color="error" onPress={session.removeSelection} />
          </>
        )}
      </ToolTray>
    </View>
  );
}
