export * from './importedFields';
export * from './ingredientLine';
export * from './recipeContent';
export * from './recipeText';
export * from './revision';
