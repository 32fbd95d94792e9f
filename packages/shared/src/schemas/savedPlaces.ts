export * from '../sync';
