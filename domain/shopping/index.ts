export * from './listSections';
export * from './listSuggestions';
export * from './newListFields';
