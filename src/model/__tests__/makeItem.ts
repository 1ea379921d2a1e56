import { withBounds } from '..';
import { layoutOf } from '../stored/layouts';

/** An item with its bounds, in which each field that may be left unstated has its plain value. */
export function makeItem(fields) {
  const unstated = layoutOf(fields).filter((field) => field.unstated !== undefined);
  return withBounds({ ...Object.fromEntries(unstated.map((field) => [field.name, field.unstated])), ...fields });
}
