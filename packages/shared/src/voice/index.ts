export * from './parseVoiceCommand';
export * from './schemas';
export { capitalizeText } from '../instructions/sentences';
