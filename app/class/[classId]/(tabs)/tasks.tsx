export { TasksTab as default } from '@/features/tasks/TasksTab';
