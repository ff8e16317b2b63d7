export { EditClassScreen as default } from '@/features/classes/EditClassScreen';
