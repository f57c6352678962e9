export { NewRecipeScreen as default } from '@/features/recipes/editor/RecipeEditorScreens';
