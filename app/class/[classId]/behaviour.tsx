export { BehaviourScreen as default } from '@/features/notes/BehaviourScreen';
