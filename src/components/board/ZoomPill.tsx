import { AppText, IconButton, Panel, Touchable } from '@/components/ui';

type ZoomPillProps = { zoom: number; onReset: () => void; onFit: () => void };

export function ZoomPill({ zoom, onReset, onFit }: ZoomPillProps) {
  return (
    <Panel className="flex-row items-center">
      <Touchable
        accessibilityHint="Resets the zoom"
        onPress={onReset}
        className="h-12 min-w-14 items-center justify-center pl-2"
      >
        <AppText variant="detail">{Math.round(zoom * 100)}%</AppText>
      </Touchable>
      <IconButton label="Fit" icon="fit" onPress={onFit} />
    </Panel>
  );
}
