export { OutcomeScreen as default } from '@/features/assessment/OutcomeScreen';
