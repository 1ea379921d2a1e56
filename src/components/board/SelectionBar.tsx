import { AppText, IconButton, Panel } from '@/components/ui';

type SelectionBarProps = { count: number; onDuplicate: () => void; onDelete: () => void };

export function SelectionBar({ count, onDuplicate, onDelete }: SelectionBarProps) {
  return (
    <Panel className="flex-row items-center pl-4 pr-1">
      <AppText variant="action" aria-live="polite" className="mr-2">
        {count.toLocaleString()} selected
      </AppText>
      <IconButton label="Duplicate" icon="copy" onPress={onDuplicate} />
      <IconButton label="Delete" icon="trash" color="error" onPress={onDelete} />
    </Panel>
  );
}
