export { EditBakeScreen as default } from '@/features/bakes/editor/BakeEditorScreens';
