export { RecipeMenu } from './RecipeMenu';
