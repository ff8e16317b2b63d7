export { OverallScreen as default } from '@/features/reports/OverallScreen';
