// The data that defines a language. docs/voice-commands.md describes the template notation.

import type { VoiceSlots } from './slots';

/** Fixed slots, or a function of the matched text in the transcript's spelling. */
export type SlotSource = VoiceSlots | ((text: string) => VoiceSlots);
export type Template = string | [template: string, slots: SlotSource];

export interface Grammar {
  /** Referenced as `{intent.name}`, and together as `{command}`. */
  intents?: Record<string, Template[]>;
  /** Keywords by the sentence that they suggest, in which `{name}` quotes that slot's words. */
  suggestions?: Record<string, string>;
  /** Referenced as `<name>`. A regular expression matches one word. */
  phrases?: Record<string, string | RegExp>;
  /** Referenced as `{name}`, at most once in a sentence. */
  slots?: Record<string, Template[]>;
}

export interface Language {
  grammars: Grammar[];
  /** One of these may precede any word of a template. */
  skipWords: string[];
  /** Normalizes a run of non-space characters, in transcripts and in templates. */
  splitToken(token: string): string[];
}
