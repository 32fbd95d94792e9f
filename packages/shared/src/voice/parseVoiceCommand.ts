import { createParser } from './createParser';
import { english } from './en/language';

const parseText = createParser(english);

/** One of `knownNames` stays whole even when it contains template words, as in "Tea by the Sea". */
export function parseVoiceCommand(transcript: string, knownNames?: string[]) {
  const sentence = parseText('<sentence>', transcript, knownNames);
  if (sentence.freeWordCount === 0) return sentence.command;

  // Keywords can explain what a sentence takes for a name: "where's the door at".
  const keywords = parseText('<keywords>', transcript, knownNames);
  const { suggestion = '' } = keywords.command.slots;
  const suggested = parseText('<sentence>', suggestion, knownNames);
  const { intent, slots } = suggested.command;
  return intent !== sentence.command.intent &&
    keywords.freeWordCount + suggested.freeWordCount < sentence.freeWordCount
    ? { intent, slots: { ...slots, suggestion } }
    : sentence.command;
}

/** Parses the reply to a question that asks for a place or a stop. The name is `destination`. */
export function parseNameReply(transcript: string, knownNames?: string[]) {
  return parseText('<nameReply>', transcript, knownNames).command.slots;
}
