export { NewBakeScreen as default } from '@/features/bakes/editor/BakeEditorScreens';
