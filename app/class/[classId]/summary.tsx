export { SummaryScreen as default } from '@/features/reports/SummaryScreen';
