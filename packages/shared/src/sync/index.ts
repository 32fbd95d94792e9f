export * from './applyChanges';
export * from './changeSchemas';
export * from './conflicts';
export * from './labels';
export * from './outbox';
export * from './recordSchemas';
export * from './savedPlaceChanges';
export * from './settingsPatch';
