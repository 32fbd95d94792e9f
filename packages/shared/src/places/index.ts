export * from './categorySynonyms';
export * from './contactLinks';
export * from './findCategories';
export * from './locationPlace';
export * from './parseSearchInput';
export * from './searchText';
export * from './words';
