export * from './en/text/placeNames';
export * from './parseVoiceCommand';
export * from './schemas';
