export { AssessTab as default } from '@/features/assessment/AssessTab';
