export { ScanScreen as default } from '@/features/classLists/ScanScreen';
