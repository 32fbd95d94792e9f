import type {
  Coordinates,
  Departure,
  DeparturesResponse,
  Place,
  RideLeg,
  SavedPlace,
  StopCall,
  TransitLine,
  TransitStop,
  VoiceCommand,
  VoiceSlots,
} from '@shoreline/shared';
import type { CaneButtonGesture, DiscoveredCane } from '../cane/types';
import type { RideReport } from '../ride/types';

/** A command, with the references that an earlier turn has resolved. */
export interface VoiceRequest extends VoiceCommand {
  place?: Place;
  /** The places that these slots name. */
  anchors?: Partial<Record<'origin' | 'near' | 'stop', Place>>;
  departures?: DepartureContext;
  boarding?: Boarding;
  /** The choices that fit an ambiguous reply. */
  choices?: Choice[];
  leg?: RideLeg;
  rideReport?: RideReport;
  cane?: DiscoveredCane;
  isConfirmed?: boolean;
}

export type Boarding = Pick<Departure, 'tripId' | 'stopSequence'>;

export interface Choice {
  title: string;
  subtitle?: string;
  spokenText: string;
  /** The position of what it names, when that is not `request.place`. */
  point?: Coordinates;
  request: VoiceRequest;
}

export interface Question {
  text: string;
  /** What "yes" runs. */
  confirmation?: VoiceRequest;
  /** What "no" runs, when it does more than withdraw the question. */
  refusal?: VoiceRequest;
  /** The reply is free text, which becomes `slotName` of `request`. */
  dictation?: {
    request: VoiceRequest;
    slotName: 'destination' | 'stop' | 'time' | 'label' | 'note';
  };
}

export interface Answer {
  /** Full sentences, both shown and spoken. Empty when `question` says everything. */
  text: string;
  /** Shown in place of `text` when that spells out a code. */
  writtenText?: string;
  /** Shown, not spoken. */
  title?: string;
  line?: TransitLine;
  failure?: 'notUnderstood' | 'offline' | 'unavailable';
  examples?: string[];
  /** They are offered a page at a time. */
  choices?: Choice[];
  /** What the cane menu offers in place of `choices` and `question`. */
  menuItems?: Choice[];
  question?: Question;
  /** False when the text would be outdated after an interruption. */
  isReplayable?: boolean;
  /** Leaves the previous question open. */
  keepsQuestion?: boolean;
  /** Set when `question` asks about a suggestion: the answer that the suggested sentence replies to. */
  previousAnswer?: Answer | null;
  /** What "it" and "there" mean after this answer. */
  place?: Place;
  /** True when `choices` are places, which later commands can refer to by ordinal. */
  isPlaceList?: boolean;
  /** The origin of the distances in `choices`, when that is not the user. */
  center?: Coordinates;
  departures?: DepartureContext;
  /** A phrase to suggest while listening for a follow-up. */
  followUpPhrase?: string;
  /** Closes the overlay after the answer and any follow-up, for example to uncover a screen that it opened. */
  closesOverlay?: boolean;
}

export interface StopDeparture extends Omit<DeparturesResponse, 'departures'> {
  stop: TransitStop;
  departure: Departure;
  /** The call that matched the `destination` slot. */
  alightingCall?: StopCall;
}

export interface DepartureContext {
  /** The departure that was last spoken. */
  current: StopDeparture;
  /** The request that it answers. */
  slots: VoiceSlots;
}

/** A null record is a place that is not saved. */
export interface SavedPlaceChange {
  placeId: string;
  before: SavedPlace | null;
  after: SavedPlace | null;
}

export interface DialogueContext {
  /** The last answer that was not a failure. */
  answer: Answer | null;
  /** True when the app has said something else since the assistant stopped listening for a reply to `answer`. */
  isAnswerStale: boolean;
  /** The last search, which "what about tomorrow" changes. An edit of a saved place clears it. */
  request: VoiceRequest | null;
  /** What "it" and "there" refer to. */
  place: Place | null;
  placeList: Answer | null;
  departures: DepartureContext | null;
  /** The undo stack, newest last. */
  edits: SavedPlaceChange[][];
  updatedAtMs: number;
}

export interface Menu {
  items: Choice[];
  index: number;
}

/** The triggers that can operate the spoken menu. */
export type ButtonTrigger = 'cane' | 'headset';

export type VoiceTrigger = ButtonTrigger | 'screen' | 'shortcut' | 'dictation';

export interface SessionState {
  /** `waiting` precedes `listening`, until the app is silent. `idle` keeps the last answer on screen. */
  status:
    | 'closed'
    | 'waiting'
    | 'listening'
    | 'working'
    | 'answering'
    | 'idle'
    | 'menu';
  trigger: VoiceTrigger;
  /** Changes whenever the request in progress is abandoned. */
  turnId: number;
  /** The transcript that `answer` belongs to. */
  transcript: string;
  partialTranscript: string;
  answer: Answer | null;
  /** Set while the dialogue is conducted with the cane or headset button. */
  menu: Menu | null;
  shouldListenAgain: boolean;
  /** The earliest start of listening, or the timeout of listening or of the menu. */
  deadlineAtMs: number;
  listeningStartedAtMs: number;
}

export type RecognitionFailure = 'microphone' | 'dictationDisabled';

export type SessionEvent =
  | { type: 'activated'; trigger: Exclude<VoiceTrigger, ButtonTrigger> }
  | { type: 'caneButtonPressed'; gesture: CaneButtonGesture }
  | { type: 'headsetButtonPressed'; pressCount: number }
  | { type: 'requestSubmitted'; request: VoiceRequest }
  | { type: 'recognitionStarted' }
  | { type: 'recognitionFailed'; cause?: RecognitionFailure }
  | { type: 'transcriptReceived'; transcript: string; isFinal: boolean }
  | { type: 'answerReceived'; turnId: number; answer: Answer | null }
  /** A second has passed, or the app has started or stopped speaking. */
  | { type: 'tick' }
  | { type: 'closed' };

export interface SessionEnvironment {
  nowMs: number;
  isSpeaking: boolean;
  isVisible: boolean;
  isScreenReaderAvailable: boolean;
  listMenuItems(answer: Answer | null): Choice[];
}

export type SessionEffect =
  /** While held, the speech queue lets only alerts through. */
  | { type: 'holdSpeech' }
  | { type: 'releaseSpeech' }
  /** Stops whatever is being said, unless it is an alert. */
  | { type: 'interruptSpeech' }
  | { type: 'cancelAnswer' }
  | { type: 'startRecognition' }
  | { type: 'stopRecognition' }
  | { type: 'vibrate'; pattern: 'listeningStart' | 'listeningEnd' }
  | { type: 'processTranscript'; transcript: string }
  | { type: 'processRequest'; request: VoiceRequest }
  | { type: 'reportFailure'; cause: 'silence' | RecognitionFailure }
  | { type: 'speakAnswer'; answer: Answer }
  /** `answer` introduces a new menu, and is null for the main menu. */
  | { type: 'speakMenu'; item: Choice; answer: Answer | null }
  | { type: 'speakMenuItem'; item: Choice };
