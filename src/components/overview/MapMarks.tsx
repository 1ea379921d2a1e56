import Svg, { Path } from 'react-native-svg';
import { TouchPlane } from '@/components/ui';
import { MARK_COLORS } from '@/constants';
import type { PictureSource } from '@/hooks/overview';
import { usePalette } from '@/theme';
import type { Bounds, Paper } from '@/types';
import { centerOf } from '@/utils/geometry';
import { NumberTag, TAG_SIDE } from './NumberTag';
import { Picture } from './Picture';

// In pixels.
const LEAST_SIDE = { area: 4, view: TAG_SIDE + 6, picture: 24 };
const MOST_NUMBERED = 40;

/** The box, grown about its middle to at least this size. */
function frameOf(box: Bounds, leastSide = 1) {
  const width = Math.max(leastSide, box.maxX - box.minX);
  const height = Math.max(leastSide, box.maxY - box.minY);
  const { x, y } = centerOf(box);
  return { left: x - width / 2, top: y - height / 2, width, height };
}

function pathRound(box: Bounds, leastSide: number) {
  const { left, top, width, height } = frameOf(box, leastSide);
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

const hasPicture = (box: Bounds) => Math.max(box.maxX - box.minX, box.maxY - box.minY) >= LEAST_SIDE.picture;

/** On a picture's last corner, clear of its heading, or in place of one. */
function tagSpot(box: Bounds) {
  const { x, y } = hasPicture(box) ? { x: box.maxX, y: box.maxY } : centerOf(box);
  return { left: x - TAG_SIDE / 2, top: y - TAG_SIDE / 2 };
}

/** `view` and each `box` are in pixels on the map. */
type MapMarksProps = {
  placed: readonly { area: Bounds; box: Bounds }[];
  view: Bounds;
  paper: Paper;
  pictureOf: (area: Bounds) => PictureSource;
};

export function MapMarks({ placed, view, paper, pictureOf }: MapMarksProps) {
  const { outline } = usePalette().colors;
  const numbered = placed.length > MOST_NUMBERED ? [] : placed;
  const accent = MARK_COLORS[paper];
  return (
    <TouchPlane>
      {placed.map(
        ({ area, box }, index) =>
          hasPicture(box) && <Picture key={index} source={pictureOf(area)} className="absolute" style={frameOf(box)} />,
      )}
      <Svg width="100%" height="100%" fillOpacity={0.08} strokeLinejoin="round" style={{ position: 'absolute' }}>
        <Path
          d={placed.map(({ box }) => pathRound(box, LEAST_SIDE.area)).join('')}
          fill={outline}
          stroke={outline}
          strokeOpacity={numbered.length > 0 ? 0.35 : 1}
        />
        <Path d={pathRound(view, LEAST_SIDE.view)} fill={accent} stroke={accent} strokeWidth={2} />
      </Svg>
      {numbered.map(({ box }, index) => (
        <NumberTag key={index} number={index + 1} style={tagSpot(box)} />
      ))}
    </TouchPlane>
  );
}
