export { MapScreen as default } from '@/features/reports/MapScreen';
