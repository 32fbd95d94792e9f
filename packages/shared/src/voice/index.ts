export { MAX_WORD_COUNT } from './createParser';
export * from './en/text/placeNames';
export * from './parseVoiceCommand';
export * from './schemas';
export * from './slots';
