export { countOf, formatBytes, formatDate, formatMoment } from './format';
export { copyTitle, freeTitle, splitTitle } from './titles';
