export { NewYearScreen as default } from '@/features/newYear/NewYearScreen';
