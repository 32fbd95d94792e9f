export * from './crossingDetails';
export * from './formatArrival';
export * from './formatFeatures';
export * from './formatRoutes';
export * from './formatSteps';
export { capitalizeText } from './sentences';
