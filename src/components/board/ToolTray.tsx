import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, Panel } from '@/components/ui';
import type { Toolbox, ToolName } from '@/engine';

const TOOLS = [
  { tool: 'pen', label: 'Pen' },
  { tool: 'highlighter', label: 'Highlighter' },
  { tool: 'eraser', label: 'Eraser' },
  { tool: 'shape', label: 'Shape' },
  { tool: 'text', label: 'Text' },
  { tool: 'select', label: 'Select' },
] as const;

const ONE_ROW_FROM = 630;

type ToolTrayProps = {
  toolbox: Toolbox;
  canUndo: boolean;
  canRedo: boolean;
  onChoose: (tool: ToolName) => void;
  onUndo: () => void;
  onRedo: () => void;
  /** Up to four buttons for the tool or the selection. */
  children: ReactNode;
};

export function ToolTray({ toolbox, canUndo, canRedo, onChoose, onUndo, onRedo, children }: ToolTrayProps) {
  const isOneRow = useWindowDimensions().width >= ONE_ROW_FROM;
  return (
    <Panel className={isOneRow ? 'flex-row px-2 py-1' : 'px-2 py-0.5'}>
      <View className="flex-row">
        {TOOLS.map(({ tool, label }) => (
          <IconButton
            key={tool}
            label={label}
            icon={tool === 'shape' ? toolbox.shape : tool}
            selected={toolbox.tool === tool}
            onPress={() => onChoose(tool)}
          />
        ))}
      </View>
      <View className={isOneRow ? 'mx-1 my-2 w-px bg-outline-variant' : 'mx-2 h-px bg-outline-variant'} />
      <View className="flex-row justify-between">
        <View className="flex-row">{children}</View>
        <View className="flex-row">
          <IconButton label="Undo" icon="undo" disabled={!canUndo} onPress={onUndo} />
          <IconButton label="Redo" icon="redo" disabled={!canRedo} onPress={onRedo} />
        </View>
      </View>
    </Panel>
  );
}
