export * from './importedFields';
export * from './ingredientLine';
export * from './recipeContent';
export { parseRecipeText, type ParsedRecipeText } from './recipeText';
export * from './revision';
export * from './scannedPage';
