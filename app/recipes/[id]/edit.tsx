export { EditRecipeScreen as default } from '@/features/recipes/editor/RecipeEditorScreens';
