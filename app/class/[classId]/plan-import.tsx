export { PlanImportScreen as default } from '@/features/plan/import/PlanImportScreen';
