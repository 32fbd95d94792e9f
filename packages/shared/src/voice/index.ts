export * from './parseVoiceCommand';
export * from './schemas';
