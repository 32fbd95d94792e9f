import { createParser } from './createParser';
import { english } from './en/language';

const parseText = createParser(english);

/** One of `knownNames` stays whole even when it contains template words, as in "Tea by the Sea". */
export function parseVoiceCommand(transcript: string, knownNames?: string[]) {
  const command = parseText('<sentence>', transcript, knownNames);
  if (command.intent !== 'unknown') return command;
  return parseText('<partialSentence>', transcript, knownNames);
}

/** Parses the reply to a question that asks for a place or a stop. The name is `destination`. */
export function parseNameReply(transcript: string, knownNames?: string[]) {
  return parseText('<nameReply>', transcript, knownNames).slots;
}
