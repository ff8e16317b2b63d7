export { WeekScreen as default } from '@/features/plan/editor/WeekScreen';
