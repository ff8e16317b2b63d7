export { CalendarScreen as default } from '@/features/plan/CalendarScreen';
