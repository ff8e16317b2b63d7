export { EokulScreen as default } from '@/features/reports/EokulScreen';
