export { countOf, datedTitle, formatBytes, formatDate } from './format';
