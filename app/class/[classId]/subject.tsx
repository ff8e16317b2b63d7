export { AddSubjectScreen as default } from '@/features/students/AddSubjectScreen';
