import { colord, type HslaColor } from 'colord';
import { useState } from 'react';
import { View } from 'react-native';
import { SWATCHES } from '@/constants';
import type { InkTool } from '@/model';
import { coatOf, parseColor, pickInk, shortColor, toStoredColor } from '@/model/ink';
import type { Ink, Paper } from '@/types';
import { AppText } from '../primitives/AppText';
import { Button } from '../primitives/Button';
import { TextField } from '../primitives/TextField';
import { ColorMixer } from './ColorMixer';
import { PaintedDot } from './PaintedDot';
import { SheetInput } from './SheetInput';
import { SwatchGrid } from './SwatchGrid';

export type ColorPickerProps = {
  ink: Ink;
  tool: InkTool;
  paper: Paper;
  recents: readonly string[];
  onPick: (color: string) => void;
  /** What the hex field holds, or null while that is no colour to draw with. */
  onType: (color: string | null) => void;
  onClose: () => void;
};

const FAINTEST_ALPHA = 0.1;

/** The mixer has no control for alpha, so it never keeps one from a half-typed hex. */
const mixOf = (color: string) => colord(color).alpha(1).toHsl();
const isVisible = (color: string) => colord(color).alpha() >= FAINTEST_ALPHA;

export function ColorPicker({ ink, tool, paper, recents, onPick, onType, onClose }: ColorPickerProps) {
  const painted = coatOf(tool, ink, paper).color + ink.color.slice(7);
  const [mix, setMix] = useState(() => mixOf(painted));
  const [typed, setTyped] = useState(shortColor(painted));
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
    if (next) setMix(mixOf(next));
    onType(next && isVisible(next) ? next : null);
  }

  function finish() {
    if (!parsed) return setError('Use hex digits, like F80 or #FF8800');
    if (!isVisible(parsed)) return setError('That colour is too transparent to see');
    pickAndClose(parsed);
  }

  const renderDot = (color: string, size: number) => (
    <PaintedDot ink={pickInk(color, paper)} tool={tool} paper={paper} size={size} />
  );
  const grid = { chosen: ink.color, renderDot, onPick: pickAndClose };
  return (
    <>
      <SwatchGrid swatches={SWATCHES} {...grid} />
      {/* Above the mixer, so that it stays in sight over a small phone's keyboard. */}
      <View className="mb-2 mt-1 flex-row items-start gap-3">
        <View className="mt-6">{renderDot(parsed ?? painted, 40)}</View>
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
