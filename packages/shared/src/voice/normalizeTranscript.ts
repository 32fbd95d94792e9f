import { convertNumberWords, normalizeSearchText } from '../places';
import { matchAny } from './patterns';

/** Applied in order, to text whose apostrophes have been removed. */
const REWRITES: [RegExp, string][] = [
  [/\b(what|where|when|how|that|there|it) ?s\b/g, '$1 is'],
  [/\b(what (?:time|street|road))s (?=the|this|my)/g, '$1 is '],
  [/\b(what|where|how)d\b/g, '$1 did'],
  [/\b(did|do|does|could|would|was|is|have)nt\b/g, '$1 not'],
  [/\b(cant|cannot)\b/g, 'can not'],
  [/\bim\b/g, 'i am'],
  [/\b(i|we|where)ve\b/g, '$1 have'],
  [/\bid (like|love|rather|prefer|appreciate)\b/g, 'i would $1'],
  [/^ill\b/, 'i will'],
  [
    /^were\b(?! (you|we|they|there)\b)|(?<!\b(you|we|they) )\bwere(?= (on|in|at|lost)$)/g,
    'we are',
  ],
  [/\byoure\b/g, 'you are'],
  [/\bwanna\b/g, 'want to'],
  [/\bgotta\b/g, 'have to'],
  [/\bgonna\b/g, 'going to'],
  [/\bgimme\b/g, 'give me'],
  [/\bnear by\b/g, 'nearby'],
  [/\bwhere abouts\b/g, 'whereabouts'],
  [/\b(some|any) ?place\b/g, '$1where'],
  [/\bshare with me\b/g, 'tell me'],
  [/ any more$/, ' anymore'],
  [/\b(a?round )?about here\b|\bround here\b|\bhereabouts\b/g, 'around here'],
  // Hesitation, and the grammar of learners.
  [/ (um+|uh+|erm)\b|(?<= to) like(?= (the|an?) )/g, ''],
  [/(?:\bi am|^me) (need|want)(?:ing)?\b/g, 'i $1'],
  [/\b(need|want) (?=(go|get|know|find) )/g, '$1 to '],
  // A recognizer's spellings of "cane".
  [/\b(my|the) (cain|kane)\b/g, '$1 cane'],
  [/\b(the|nearest|closest|next) t(?=$| (to|from|please)\b)/g, '$1 subway'],
  // Line codes are spelled out: "S L five".
  [
    /\b(?!st|rd|dr|mt|ln|sq)([b-df-hj-np-tv-xz]) ?([b-df-hj-np-tv-xz]) (?=\d{1,2}\b)/g,
    '$1$2',
  ],
  // House and line numbers are said in groups: "four twelve", "one oh one".
  [/\b(\d+) oh? (?=\d\b)/g, '$1 0'],
  [/\b(\d{1,2}) (?=\d{1,2}\b)/g, '$1'],
];

const INTERJECTION = matchAny(`
  hey, hi, hello, ok, okay, alright, all right, um+, uh+, er, oh, ah, hmm+, huh, oops, well, so, and, but, then, now,
  actually, just, quick, quickly, kindly, please, maybe, possibly, also, (i am )?sorry, excuse me, pardon( me)?,
  yes, yeah, sure, no(?! more| need), wait, (hold|hang) on, never ?mind, thanks, thank you, shoreline, (voice )?assistant, ai,
  computer, siri, alexa, google`);
const REQUEST_OPENING = matchAny(`
  (can|could|would|will) (you|u)( mind| be able to| be so kind as to)?, do you (mind|think you (can|could)),
  are you able to, is it possible( for you)? to, i (want|need|would like)( for)? you to,
  i would (like|love|appreciate) it if you( would| could)?, i (was|am) wondering( if you (can|could))?, i wonder, any idea,
  ((i|we) )?(really |just )?(want|wanted|need|would like|would love|have|have got|wish|am trying) to, (i|we) (must|should),
  (i (need|want|would like) (some )?)?(help|assist)( me)?( to| with| in)?, (can|could|may) (i|we), go ahead and,
  i would rather, try (to|and), lets, let us, you (can|should|need to), (it is )?time to`);
const CLOSING = matchAny(`
  please, thanks, thank you( very much)?, for me, (right )?now, right away, immediately, at once, asap, quickly,
  at (the|this) (moment|time), currently, presently, exactly, instead, then, ok, okay, shoreline,
  if (you (can|could|would|do not mind)|possible|that is (ok|okay|alright|all right)),
  (will|would|can|could) you`);

const OPENING_PATTERN = new RegExp(`^((${REQUEST_OPENING}|${INTERJECTION}) )+`);
const CLOSING_PATTERN = new RegExp(`( ${CLOSING})+$`);

export function normalizeTranscript(transcript: string): string {
  return REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    convertNumberWords(normalizeSearchText(transcript))
  );
}

/** Reduces normalized text such as "hey could you please stop now" to "stop". */
export function removePoliteness(normalizedText: string): string {
  return normalizedText
    .replace(OPENING_PATTERN, '')
    .replace(CLOSING_PATTERN, '');
}

/** Returns the last run of words in `transcript` that normalizes to `normalizedText`. */
export function findOriginalText(
  transcript: string,
  normalizedText: string
): string {
  const words = transcript.trim().split(/\s+/);
  const suffix = words
    .map((_word, index) => words.slice(-index - 1))
    .find(candidate =>
      `${normalizeTranscript(candidate.join(' '))} `.startsWith(
        `${normalizedText} `
      )
    );
  const originalText = suffix
    ?.map((_word, index) => suffix.slice(0, index + 1).join(' '))
    .find(candidate => normalizeTranscript(candidate) === normalizedText);
  return originalText?.replace(/^["“]|[.,!?"”]+$/g, '') ?? normalizedText;
}
