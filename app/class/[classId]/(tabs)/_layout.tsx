export { ClassTabs as default } from '@/features/classes/ClassTabs';
