export * from './categorySynonyms';
export * from './findCategories';
export * from './searchText';
export * from './words';
