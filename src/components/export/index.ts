export type { ExportRequest } from '@/hooks/export';
export { ExportSheet } from './ExportSheet';
