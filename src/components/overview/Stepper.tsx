import { AppText, IconButton, Panel, Touchable } from '@/components/ui';

const COUNTED = { area: 'Area', place: 'Place' };

type StepperProps = {
  noun: keyof typeof COUNTED;
  title: string;
  index: number;
  count: number;
  onStep: (index: number) => void;
  onOverview: () => void;
  onClose: () => void;
};

/** Steps round a board's areas or places: after the last comes the first. */
export function Stepper({ noun, title, index, count, onStep, onOverview, onClose }: StepperProps) {
  const position = `${COUNTED[noun]} ${(index + 1).toLocaleString()} of ${count.toLocaleString()}`;
  return (
    <Panel className="w-72 max-w-full flex-row items-center self-center">
      <IconButton label={`Previous ${noun}`} icon="previous" onPress={() => onStep((index + count - 1) % count)} />
      <Touchable
        aria-label={`${title}, ${position}`}
        accessibilityHint="Opens the overview"
        aria-live="polite"
        onPress={onOverview}
        className="min-h-12 flex-1 justify-center rounded-card px-1"
      >
        <AppText variant="action" numberOfLines={1} className="text-center">
          {title}
        </AppText>
        <AppText variant="caption" tone="onSurfaceVariant" numberOfLines={1} className="-mt-1 text-center">
          {position}
        </AppText>
      </Touchable>
      <IconButton label={`Next ${noun}`} icon="chevron" onPress={() => onStep((index + 1) % count)} />
      <IconButton label={`Hide ${noun}s`} icon="close" onPress={onClose} />
    </Panel>
  );
}
