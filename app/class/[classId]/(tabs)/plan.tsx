export { PlanTab as default } from '@/features/plan/tab/PlanTab';
