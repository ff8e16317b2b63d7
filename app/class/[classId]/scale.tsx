export { ScaleEditorScreen as default } from '@/features/scales/editor/ScaleEditorScreen';
