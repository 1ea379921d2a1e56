import { colord, type HslaColor } from 'colord';
import { useState } from 'react';
import { View } from 'react-native';
import { SWATCHES } from '@/constants';
import { parseColor, shortColor, toStoredColor } from '@/model/ink';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { InkDot } from '../primitives/InkDot';
import { TextField } from '../primitives/TextField';
import { ColorMixer } from './ColorMixer';
import { SheetInput } from './SheetInput';
import { SwatchGrid } from './SwatchGrid';

export type ColorPickerProps = {
  color: string;
  recents: readonly string[];
  /** How a colour will look once painted. */
  shownAs?: (color: string) => string;
  onPick: (color: string) => void;
  onClose: () => void;
};

export function ColorPicker({ color, recents, shownAs = (same) => same, onPick, onClose }: ColorPickerProps) {
  const [mix, setMix] = useState(() => colord(color).toHsl());
  const [typed, setTyped] = useState(shortColor(color));
  const [error, setError] = useState<string | null>(null);
  const parsed = parseColor(typed);

  function pickAndClose(picked: string) {
    onPick(picked);
    onClose();
  }

  function showMix(next: HslaColor) {
    setMix(next);
    setTyped(shortColor(toStoredColor(colord(next))));
    setError(null);
  }

  function commitMix(next: HslaColor) {
    showMix(next);
    onPick(toStoredColor(colord(next)));
  }

  function handleTyping(text: string) {
    const next = parseColor(text);
    setTyped(text);
    setError(null);
    if (next) setMix(colord(next).toHsl());
  }

  function finish() {
    if (!parsed) return setError('Use hex digits, like F80 or #FF8800');
    if (colord(parsed).alpha() === 0) return setError('That colour is fully transparent');
    pickAndClose(parsed);
  }

  const grid = { chosen: color, shownAs, onPick: pickAndClose };
  return (
    <>
      <SwatchGrid swatches={SWATCHES} {...grid} />
      {/* Above the mixer, so that it stays in sight over a small phone's keyboard. */}
      <View className="mb-2 mt-1 flex-row items-start gap-3">
        <View className="mt-6">
          <InkDot color={shownAs(parsed ?? color)} size={40} />
        </View>
        <View className="flex-1">
          <TextField
            input={SheetInput}
            label="Hex"
            error={error}
            value={typed}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            submitBehavior="submit"
            onChangeText={handleTyping}
            onSubmitEditing={finish}
          />
        </View>
        <Button label="Use" kind="tonal" className="mt-5" onPress={finish} />
      </View>
      <ColorMixer mix={mix} onChange={showMix} onCommit={commitMix} />
      {recents.length > 0 && (
        <AppText variant="caption" tone="onSurfaceVariant" className="mb-1">
          Recent
        </AppText>
      )}
      <SwatchGrid
        swatches={recents.map((recent) => ({ name: `Recent ${shortColor(recent)}`, color: recent }))}
        {...grid}
      />
    </>
  );
}
