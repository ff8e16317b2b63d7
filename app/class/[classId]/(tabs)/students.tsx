export { StudentsTab as default } from '@/features/students/StudentsTab';
