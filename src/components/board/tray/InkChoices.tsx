import { colorName } from '@/model/ink';
import type { Ink } from '@/types';
import { shieldTap } from '@/utils/taps';
import { InkButton } from './InkButton';
import { SizeButton } from './SizeButton';
import type { TrayProps } from './trayProps';

/** Three quick colours, of which the active one opens the colour sheet, and the size. */
export function InkChoices(props: TrayProps) {
  const { session, state, shown, paper, onColorSheet } = props;

  function switchTo(ink: Ink) {
    // A second tap would now open the sheet.
    shieldTap();
    session.restyle(ink);
  }

  return (
    <>
      {state.toolbox.quickInks[shown.inkTool].map((ink, slot) => {
        const isActive = ink.color === shown.color;
        return (
          <InkButton
            key={slot}
            label={isActive ? 'Colour' : `${colorName(ink.color)} ink`}
            ink={ink}
            shown={shown}
            paper={paper}
            selected={isActive}
            onPress={isActive ? onColorSheet : () => switchTo(ink)}
          />
        );
      })}
      <SizeButton {...props} />
    </>
  );
}
