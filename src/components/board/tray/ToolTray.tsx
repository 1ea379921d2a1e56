import { View } from 'react-native';
import { IconButton, Panel } from '@/components/ui';
import { TOOL_LABELS } from '@/constants';
import { TOOL_NAMES, type ToolName } from '@/engine';
import { HandGuard } from '../HandGuard';
import { InkChoices } from './InkChoices';
import { SizeDrawer } from './SizeDrawer';
import { ToolChoices } from './ToolChoices';
import type { TrayProps } from './trayProps';
import { TypingChoices } from './TypingChoices';
import { useTrayLayout } from './useTrayLayout';

export function ToolTray(props: TrayProps) {
  const { session, state, shown, drawer, onDrawer, onChoose } = props;
  const { isOneRow, isAtTop } = useTrayLayout();
  const { toolbox, draft, selected } = state;
  const hasSize = toolbox.tool !== 'select' || selected.length > 0 || draft !== null;
  const hasDrawer = drawer === 'size' ? hasSize : drawer === 'pen' && toolbox.tool === 'shape';

  function chooseTool(tool: ToolName) {
    const opensPen = tool === 'shape' && (toolbox.tool !== 'shape' || drawer === null);
    onDrawer(opensPen ? 'pen' : null);
    onChoose({ tool });
  }

  return (
    <HandGuard session={session} className={`items-center gap-1 ${isAtTop ? 'flex-col-reverse pt-2' : 'pb-2'}`}>
      {hasDrawer && (
        <Panel className="flex-row items-center px-0.5">
          {drawer === 'size' ? <SizeDrawer shown={shown} onRestyle={session.restyle} /> : <InkChoices {...props} />}
        </Panel>
      )}
      {draft ? (
        <Panel key="typing" className="flex-row items-center px-0.5">
          <TypingChoices {...props} />
        </Panel>
      ) : (
        <Panel key="tools" className={`px-0.5 ${isOneRow ? 'flex-row' : ''}`}>
          <View className="flex-row justify-between">
            {TOOL_NAMES.map((tool) => (
              <IconButton
                key={tool}
                label={TOOL_LABELS[tool]}
                icon={tool === 'shape' ? toolbox.shape : tool}
                selected={toolbox.tool === tool}
                onPress={() => chooseTool(tool)}
              />
            ))}
          </View>
          <View className={isOneRow ? 'mx-0.5 my-2 w-px bg-outline-variant' : 'mx-2 h-px bg-outline-variant'} />
          <View className="flex-row">
            <View key={toolbox.tool} className="w-60 flex-row items-center">
              <ToolChoices {...props} />
            </View>
            <IconButton label="Undo" icon="undo" disabled={!state.canUndo} onPress={session.undo} />
            <IconButton label="Redo" icon="redo" disabled={!state.canRedo} onPress={session.redo} />
          </View>
        </Panel>
      )}
    </HandGuard>
  );
}
