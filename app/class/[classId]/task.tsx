export { TaskFormScreen as default } from '@/features/tasks/form/TaskFormScreen';
