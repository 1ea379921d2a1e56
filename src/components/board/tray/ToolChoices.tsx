import { IconButton } from '@/components/ui';
import { SHAPE_KINDS } from '@/model';
import { EraserWays } from './EraserWays';
import { InkChoices } from './InkChoices';
import { SelectChoices } from './SelectChoices';
import { ShapeChoices } from './ShapeChoices';
import { SizeButton } from './SizeButton';
import type { TrayProps } from './trayProps';

/** The five slots that belong to the active tool. */
export function ToolChoices(props: TrayProps) {
  const { state, fingers, onChoose } = props;
  const { toolbox } = state;

  switch (toolbox.tool) {
    case 'select':
      return <SelectChoices {...props} />;
    case 'shape':
      return <ShapeChoices kinds={SHAPE_KINDS} chosen={toolbox.shape} onChoose={(shape) => onChoose({ shape })} />;
    case 'eraser':
      return (
        <>
          <EraserWays chosen={toolbox.eraserWay} onChoose={(eraserWay) => onChoose({ eraserWay })} />
          <SizeButton {...props} />
        </>
      );
    default:
      return (
        <>
          <InkChoices {...props} />
          {fingers && (
            <IconButton
              label="Draw with finger"
              icon="finger"
              selected={fingers.fingersDraw}
              onPress={fingers.toggle}
            />
          )}
        </>
      );
  }
}
