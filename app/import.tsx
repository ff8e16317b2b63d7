export { ImportScreen as default } from '@/features/classLists/ImportScreen';
