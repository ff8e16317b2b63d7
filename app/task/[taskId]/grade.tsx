export { GradingScreen as default } from '@/features/tasks/grading/GradingScreen';
