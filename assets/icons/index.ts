import ArchiveRestoreSvg from 'lucide-static/icons/archive-restore.svg';
import ArrowLeftSvg from 'lucide-static/icons/arrow-left.svg';
import BoldSvg from 'lucide-static/icons/bold.svg';
import BringToFrontSvg from 'lucide-static/icons/bring-to-front.svg';
import CheckSvg from 'lucide-static/icons/check.svg';
import ChevronDownSvg from 'lucide-static/icons/chevron-down.svg';
import ChevronLeftSvg from 'lucide-static/icons/chevron-left.svg';
import ChevronRightSvg from 'lucide-static/icons/chevron-right.svg';
import ChevronUpSvg from 'lucide-static/icons/chevron-up.svg';
import CircleSvg from 'lucide-static/icons/circle.svg';
import ClipboardPasteSvg from 'lucide-static/icons/clipboard-paste.svg';
import CopySvg from 'lucide-static/icons/copy.svg';
import CopyPlusSvg from 'lucide-static/icons/copy-plus.svg';
import DiamondSvg from 'lucide-static/icons/diamond.svg';
import DownloadSvg from 'lucide-static/icons/download.svg';
import EllipsisSvg from 'lucide-static/icons/ellipsis.svg';
import EllipsisVerticalSvg from 'lucide-static/icons/ellipsis-vertical.svg';
import EraserSvg from 'lucide-static/icons/eraser.svg';
import FileTextSvg from 'lucide-static/icons/file-text.svg';
import FolderSvg from 'lucide-static/icons/folder.svg';
import FolderInputSvg from 'lucide-static/icons/folder-input.svg';
import FolderPlusSvg from 'lucide-static/icons/folder-plus.svg';
import Grid3x3Svg from 'lucide-static/icons/grid-3x3.svg';
import GripSvg from 'lucide-static/icons/grip.svg';
import HandSvg from 'lucide-static/icons/hand.svg';
import HardDriveSvg from 'lucide-static/icons/hard-drive.svg';
import HighlighterSvg from 'lucide-static/icons/highlighter.svg';
import HistorySvg from 'lucide-static/icons/history.svg';
import ImageSvg from 'lucide-static/icons/image.svg';
import ItalicSvg from 'lucide-static/icons/italic.svg';
import KeyboardSvg from 'lucide-static/icons/keyboard.svg';
import LassoSelectSvg from 'lucide-static/icons/lasso-select.svg';
import LineSquiggleSvg from 'lucide-static/icons/line-squiggle.svg';
import ListChecksSvg from 'lucide-static/icons/list-checks.svg';
import MapSvg from 'lucide-static/icons/map.svg';
import MapPinSvg from 'lucide-static/icons/map-pin.svg';
import MapPinPlusSvg from 'lucide-static/icons/map-pin-plus.svg';
import MenuSvg from 'lucide-static/icons/menu.svg';
import MinusSvg from 'lucide-static/icons/minus.svg';
import MousePointer2Svg from 'lucide-static/icons/mouse-pointer-2.svg';
import MoveUpRightSvg from 'lucide-static/icons/move-up-right.svg';
import Navigation2Svg from 'lucide-static/icons/navigation-2.svg';
import NotebookTextSvg from 'lucide-static/icons/notebook-text.svg';
import PaintBucketSvg from 'lucide-static/icons/paint-bucket.svg';
import PaletteSvg from 'lucide-static/icons/palette.svg';
import PenLineSvg from 'lucide-static/icons/pen-line.svg';
import PencilSvg from 'lucide-static/icons/pencil.svg';
import PinSvg from 'lucide-static/icons/pin.svg';
import PinOffSvg from 'lucide-static/icons/pin-off.svg';
import PlusSvg from 'lucide-static/icons/plus.svg';
import PointerSvg from 'lucide-static/icons/pointer.svg';
import PresentationSvg from 'lucide-static/icons/presentation.svg';
import Redo2Svg from 'lucide-static/icons/redo-2.svg';
import ScanSvg from 'lucide-static/icons/scan.svg';
import ScissorsSvg from 'lucide-static/icons/scissors.svg';
import SearchSvg from 'lucide-static/icons/search.svg';
import SendToBackSvg from 'lucide-static/icons/send-to-back.svg';
import SettingsSvg from 'lucide-static/icons/settings.svg';
import ShapesSvg from 'lucide-static/icons/shapes.svg';
import Share2Svg from 'lucide-static/icons/share-2.svg';
import ShieldCheckSvg from 'lucide-static/icons/shield-check.svg';
import SlashSvg from 'lucide-static/icons/slash.svg';
import SquareSvg from 'lucide-static/icons/square.svg';
import SquareCheckSvg from 'lucide-static/icons/square-check.svg';
import SquareDashedSvg from 'lucide-static/icons/square-dashed.svg';
import StickyNoteSvg from 'lucide-static/icons/sticky-note.svg';
import SunMoonSvg from 'lucide-static/icons/sun-moon.svg';
import TrashSvg from 'lucide-static/icons/trash.svg';
import TriangleAlertSvg from 'lucide-static/icons/triangle-alert.svg';
import TypeSvg from 'lucide-static/icons/type.svg';
import UnderlineSvg from 'lucide-static/icons/underline.svg';
import Undo2Svg from 'lucide-static/icons/undo-2.svg';
import UploadSvg from 'lucide-static/icons/upload.svg';
import XSvg from 'lucide-static/icons/x.svg';

export const ICONS = {
  pen: PenLineSvg,
  highlighter: HighlighterSvg,
  eraser: EraserSvg,
  rect: SquareSvg,
  ellipse: CircleSvg,
  line: SlashSvg,
  arrow: MoveUpRightSvg,
  text: TypeSvg,
  select: MousePointer2Svg,
  undo: Undo2Svg,
  redo: Redo2Svg,
  fit: ScanSvg,
  copy: CopySvg,
  trash: TrashSvg,
  finger: PointerSvg,
  check: CheckSvg,
  more: EllipsisVerticalSvg,
  moreHorizontal: EllipsisSvg,
  back: ArrowLeftSvg,
  image: ImageSvg,
  document: FileTextSvg,
  share: Share2Svg,
  download: DownloadSvg,
  upload: UploadSvg,
  rename: PencilSvg,
  paper: StickyNoteSvg,
  bold: BoldSvg,
  italic: ItalicSvg,
  underline: UnderlineSvg,
  checklist: ListChecksSvg,
  checkbox: SquareSvg,
  checkboxChecked: SquareCheckSvg,
  folder: FolderSvg,
  folderAdd: FolderPlusSvg,
  folderMove: FolderInputSvg,
  pin: PinSvg,
  unpin: PinOffSvg,
  search: SearchSvg,
  close: XSvg,
  minus: MinusSvg,
  plus: PlusSvg,
  chevron: ChevronRightSvg,
  notes: NotebookTextSvg,
  boards: PresentationSvg,
  settings: SettingsSvg,
  theme: SunMoonSvg,
  palette: PaletteSvg,
  width: LineSquiggleSvg,
  storage: HardDriveSvg,
  shield: ShieldCheckSvg,
  alert: TriangleAlertSvg,
  diamond: DiamondSvg,
  cut: ScissorsSvg,
  paste: ClipboardPasteSvg,
  duplicate: CopyPlusSvg,
  fill: PaintBucketSvg,
  front: BringToFrontSvg,
  behind: SendToBackSvg,
  overview: MapSvg,
  place: MapPinSvg,
  placeAdd: MapPinPlusSvg,
  history: HistorySvg,
  restore: ArchiveRestoreSvg,
  gestures: HandSvg,
  previous: ChevronLeftSvg,
  up: ChevronUpSvg,
  down: ChevronDownSvg,
  pointer: Navigation2Svg,
  lasso: LassoSelectSvg,
  wholeItems: ShapesSvg,
  selectAll: SquareDashedSvg,
  plain: SquareSvg,
  dots: GripSvg,
  squared: Grid3x3Svg,
  ruled: MenuSvg,
  keyboard: KeyboardSvg,
};
