import { z } from 'zod';
import { FONT_SIZE_RANGE, WIDTH_RANGE } from '@/constants';
import { createToolbox, ERASER_WAYS, TOOL_NAMES, type Toolbox } from '@/engine';
import { colorSchema, numberWithin, SHAPE_KINDS } from '@/model';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useRemembered } from '../shell/useRemembered';

const MOST_BOARDS = 50;

const ink = z.object({ color: colorSchema, pickedOn: z.enum(['light', 'dark']).nullable() });
const threeInks = z.array(ink).length(3).readonly();
const nib = ink.extend({ width: numberWithin(WIDTH_RANGE) });
const inHand = { tool: z.enum(TOOL_NAMES), pen: nib };

const schema = z
  .object({
    toolbox: z.object({
      ...inHand,
      shape: z.enum(SHAPE_KINDS),
      highlighter: nib,
      quickInks: z.object({ pen: threeInks, highlighter: threeInks }),
      eraserWay: z.enum(ERASER_WAYS),
      eraserWidth: numberWithin(WIDTH_RANGE),
      fontSize: numberWithin(FONT_SIZE_RANGE),
    }),
    /** Last used first. */
    boards: z.array(z.object({ id: z.string(), ...inHand })),
  })
  .nullable()
  .catch(null);

/** Each board keeps the tool and pen that were in hand; the other choices are the same on all boards. */
export function useKeptTools(boardId: string) {
  const { penColor, penPickedOn, penWidth } = usePreferences().preferences;
  const [kept, setKept] = useRemembered('tools', schema);

  return {
    toolboxAtOpening(isBlank: boolean): Toolbox {
      const left = kept?.boards.find(({ id }) => id === boardId) ?? (isBlank ? null : kept?.toolbox);
      const { tool, pen } = left ?? { tool: 'pen', pen: { color: penColor, pickedOn: penPickedOn, width: penWidth } };
      return { ...createToolbox(pen, kept?.toolbox), tool };
    },

    keepToolbox(toolbox: Toolbox): void {
      const others = (kept?.boards ?? []).filter(({ id }) => id !== boardId).slice(0, MOST_BOARDS - 1);
      setKept({ toolbox, boards: [{ id: boardId, tool: toolbox.tool, pen: toolbox.pen }, ...others] });
    },
  };
}
