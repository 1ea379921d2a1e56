export const ZOOM_RANGE = { min: 0.1, max: 8 } as const;
export const WIDTH_RANGE = { min: 1, max: 40 } as const;
export const FONT_SIZE_RANGE = { min: 8, max: 96 } as const;
/** How wide a text's lines may be set, in ems. */
export const WRAP_RANGE = { min: 1, max: 200 } as const;
/** Where a text wraps unless it says otherwise. */
export const TEXT_WRAP_EMS = 24;

/** Doubles still resolve a hundredth of a unit this far out, and no finger can pan there. */
export const COORDINATE_LIMIT = 2e12;
/** A view stays well inside that, so that there is room to draw. */
export const VIEW_LIMIT = 1e12;
const BEYOND = 2 * COORDINATE_LIMIT;
export const WHOLE_CANVAS = { minX: -BEYOND, minY: -BEYOND, maxX: BEYOND, maxY: BEYOND };
export const STROKE_POINT_LIMIT = 5000;
export const BOARD_TEXT_LIMIT = 2000;
export const TITLE_LIMIT = 200;
export const FOLDER_NAME_LIMIT = 60;
export const PLACE_LIMIT = 200;
export const PLACE_NAME_LIMIT = 60;
export const HISTORY_LIMIT = 100;
export const VERSION_LIMIT = 10;
/** How long earlier versions and deleted records are kept. */
export const KEPT_DAYS = 30;
export const RECENT_COLOR_LIMIT = 8;
export const PAGE_ROWS = 50;
