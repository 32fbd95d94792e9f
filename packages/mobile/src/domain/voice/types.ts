import type {
  Departure,
  DeparturesResponse,
  Place,
  RideLeg,
  SavedPlace,
  TransitLine,
  TransitStop,
  VoiceCommand,
} from '@shoreline/shared';
import type { CaneButtonGesture, DiscoveredCane } from '../cane/types';

/** A command, with whatever an earlier turn has already resolved. */
export interface VoiceRequest extends VoiceCommand {
  place?: Place;
  leg?: RideLeg;
  cane?: DiscoveredCane;
  isConfirmed?: boolean;
}

export interface Choice {
  title: string;
  subtitle?: string;
  spokenText: string;
  request: VoiceRequest;
}

export interface Question {
  text: string;
  /** What "yes" runs. */
  confirmation?: VoiceRequest;
  /** The reply is free text, which becomes `slotName` of `request`. */
  dictation?: {
    request: VoiceRequest;
    slotName: 'destination' | 'label' | 'note';
  };
}

export interface Answer {
  /** Full sentences, both shown and spoken. Empty when `question` says everything. */
  text: string;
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
  /** A phrase to suggest while listening for a follow-up. */
  followUpPhrase?: string;
  /** Closes the overlay after the answer and any follow-up, for example to uncover a screen that it opened. */
  closesOverlay?: boolean;
}

export interface StopDeparture extends Omit<DeparturesResponse, 'departures'> {
  stop: TransitStop;
  departure: Departure;
}

export interface DepartureContext {
  /** The departure that was last spoken. */
  current: StopDeparture;
  /** All that matched the request. */
  candidates: StopDeparture[];
  /** The stop that the request asked to ride to. */
  destination?: string;
}

export interface DialogueContext {
  /** The last answer that was not a failure. */
  answer: Answer | null;
  /** What "it" and "there" refer to. */
  place: Place | null;
  departures: DepartureContext | null;
  deletedPlace: SavedPlace | null;
  updatedAtMs: number;
}

export interface Menu {
  items: Choice[];
  index: number;
}

export type VoiceTrigger = 'screen' | 'cane' | 'shortcut' | 'dictation';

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
  /** Set while the dialogue is conducted with the cane button. */
  menu: Menu | null;
  shouldListenAgain: boolean;
  /** The earliest start of listening, or the timeout of listening or of the menu. */
  deadlineAtMs: number;
  listeningStartedAtMs: number;
}

export type SessionEvent =
  | { type: 'activated'; trigger: Exclude<VoiceTrigger, 'cane'> }
  | { type: 'caneButtonPressed'; gesture: CaneButtonGesture }
  | { type: 'requestSubmitted'; request: VoiceRequest }
  | { type: 'recognitionStarted' }
  | { type: 'recognitionFailed' }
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
  | { type: 'reportFailure'; cause: 'silence' | 'microphone' }
  | { type: 'speakAnswer'; answer: Answer }
  /** `answer` introduces a new menu, and is null for the main menu. */
  | { type: 'speakMenu'; item: Choice; answer: Answer | null }
  | { type: 'speakMenuItem'; item: Choice };
