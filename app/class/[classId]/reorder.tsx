export { ReorderScreen as default } from '@/features/students/ReorderScreen';
