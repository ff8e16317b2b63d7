export { NewClassScreen as default } from '@/features/classes/NewClassScreen';
