export { ExportTermScreen as default } from '@/features/export/ExportTermScreen';
