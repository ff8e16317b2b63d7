export { PlanEditorScreen as default } from '@/features/plan/editor/PlanEditorScreen';
