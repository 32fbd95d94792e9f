import { describe, expect, it } from 'vitest';
import { createChoice } from '../menuItems';
import { INITIAL_SESSION, reduceSession } from '../sessionMachine';
import type {
  Answer,
  SessionEffect,
  SessionEnvironment,
  SessionEvent,
} from '../types';

const MENU_ITEMS = [
  createChoice('Repeat', { intent: 'repeat', slots: {} }),
  createChoice('Nearby', { intent: 'nearby', slots: {} }),
];
const TOUCH: SessionEvent = { type: 'activated', trigger: 'screen' };
const PRESS: SessionEvent = { type: 'caneButtonPressed', gesture: 'press' };
const HOLD: SessionEvent = { type: 'caneButtonPressed', gesture: 'hold' };
const QUESTION: Answer = { text: '', question: { text: 'Start?' } };

function startSession(
  openingEvent: SessionEvent,
  overrides: Partial<SessionEnvironment> = {}
) {
  const environment: SessionEnvironment = {
    nowMs: 0,
    isSpeaking: false,
    isVisible: true,
    isScreenReaderAvailable: false,
    listMenuItems: answer => (answer ? [] : MENU_ITEMS),
    ...overrides,
  };
  const session = {
    state: INITIAL_SESSION,
    effects: [] as SessionEffect[],
    sendEvent(event: SessionEvent) {
      const { state, effects } = reduceSession(session.state, {
        ...event,
        ...environment,
      });
      session.state = state;
      session.effects.push(...effects);
    },
    sendTick(changes: Partial<SessionEnvironment> = {}) {
      Object.assign(environment, changes);
      session.sendEvent({ type: 'tick' });
    },
    sendTranscript(transcript: string, isFinal = false) {
      session.sendEvent({ type: 'transcriptReceived', transcript, isFinal });
    },
    /** Runs one request up to the end of its spoken `answer`. */
    completeTurn(answer: Answer) {
      session.sendTranscript('request', true);
      session.sendEvent({
        type: 'answerReceived',
        turnId: session.state.turnId,
        answer,
      });
      session.sendTick();
    },
    listVibrations: () =>
      session.effects.flatMap(effect =>
        effect.type === 'vibrate' ? [effect.pattern] : []
      ),
    listTranscripts: () =>
      session.effects.flatMap(effect =>
        effect.type === 'processTranscript' ? [effect.transcript] : []
      ),
  };
  session.sendEvent(openingEvent);
  return session;
}

describe('listening', () => {
  it('vibrates when the microphone has started and when it stops', () => {
    const session = startSession(TOUCH);
    expect(session.listVibrations()).toEqual([]);

    session.sendEvent({ type: 'recognitionStarted' });
    session.sendTranscript('repeat', true);

    expect(session.listVibrations()).toEqual([
      'listeningStart',
      'listeningEnd',
    ]);
  });

  it('ends 1.5 s after the last word', () => {
    const session = startSession(TOUCH);
    session.sendTranscript('where am I');

    session.sendTick({ nowMs: 1499 });
    expect(session.listTranscripts()).toEqual([]);
    session.sendTick({ nowMs: 1500 });
    expect(session.listTranscripts()).toEqual(['where am I']);
  });

  it('caps an utterance at 15 s', () => {
    const session = startSession(TOUCH);

    for (let elapsedSec = 1; elapsedSec <= 20; elapsedSec += 1) {
      session.sendTranscript(`${elapsedSec} words`);
      session.sendTick({ nowMs: elapsedSec * 1000 });
    }

    expect(session.listTranscripts()).toEqual(['15 words']);
  });

  it('reports silence after 6 s without a word', () => {
    const session = startSession(TOUCH);

    session.sendTick({ nowMs: 6000 });

    expect(session.effects).toContainEqual({
      type: 'reportFailure',
      cause: 'silence',
    });
  });

  it('discards what it hears while the app speaks, and then listens again', () => {
    const session = startSession(TOUCH);
    session.sendTranscript('stop');

    session.sendTick({ isSpeaking: true });
    session.sendTranscript('turn left', true);
    session.sendTick({ isSpeaking: false });

    expect(session.listTranscripts()).toEqual([]);
    expect(session.state).toMatchObject({
      status: 'listening',
      partialTranscript: '',
    });
  });

  it('lets a screen reader read the heading first', () => {
    const session = startSession(TOUCH, { isScreenReaderAvailable: true });
    expect(session.state.status).toBe('waiting');

    session.sendTick({ nowMs: 2000 });

    expect(session.state.status).toBe('listening');
  });
});

describe('after an answer', () => {
  it('listens for the reply to a question', () => {
    const session = startSession(PRESS);

    session.completeTurn(QUESTION);

    expect(session.state.status).toBe('listening');
  });

  it('closes without comment when a question gets no reply', () => {
    const session = startSession(PRESS);
    session.completeTurn(QUESTION);

    session.sendTick({ nowMs: 6000 });

    expect(session.state.status).toBe('closed');
  });

  it('stops asking after two replies that were not understood', () => {
    const session = startSession(PRESS);
    session.completeTurn(QUESTION);

    session.completeTurn({ ...QUESTION, failure: 'notUnderstood' });
    session.completeTurn({ ...QUESTION, failure: 'notUnderstood' });

    expect(session.state.status).toBe('closed');
  });

  it('keeps the answer on screen until the phone is locked', () => {
    const session = startSession(TOUCH);
    session.completeTurn({ text: 'Saved.' });
    expect(session.state.status).toBe('idle');

    session.sendTick({ isVisible: false });

    expect(session.state.status).toBe('closed');
  });

  it('ignores the answer to an abandoned request', () => {
    const session = startSession(PRESS);
    session.sendTranscript('nearby', true);
    const { turnId } = session.state;

    session.sendEvent(PRESS);
    session.sendEvent({ type: 'answerReceived', turnId, answer: QUESTION });

    expect(session.state).toMatchObject({ status: 'listening', answer: null });
  });
});

describe('the cane menu', () => {
  it('opens when recognition fails after a press', () => {
    const session = startSession(PRESS);

    session.sendEvent({ type: 'recognitionFailed' });

    expect(session.effects).toContainEqual({
      type: 'speakMenu',
      item: MENU_ITEMS[0],
      answer: null,
    });
  });

  it('wraps around to the first item', () => {
    const session = startSession(HOLD);

    [PRESS, PRESS, HOLD].forEach(session.sendEvent);

    expect(session.effects).toContainEqual({
      type: 'processRequest',
      request: MENU_ITEMS[0].request,
    });
  });

  it('closes 10 s after the end of speech', () => {
    const session = startSession(HOLD);
    session.sendTick({ nowMs: 5000, isSpeaking: true });

    session.sendTick({ nowMs: 14_000, isSpeaking: false });
    expect(session.state.status).toBe('menu');
    session.sendTick({ nowMs: 15_000 });
    expect(session.state.status).toBe('closed');
  });
});

describe('the headset button', () => {
  const createPress = (pressCount: number): SessionEvent => ({
    type: 'headsetButtonPressed',
    pressCount,
  });

  it.each([
    [1, 'repeat'],
    [2, 'where_am_i'],
  ])('maps pressCount %i to %s', (pressCount, intent) => {
    expect(startSession(createPress(pressCount)).effects).toContainEqual({
      type: 'processRequest',
      request: { intent, slots: {} },
    });
  });

  it('starts listening on pressCount 3', () => {
    expect(startSession(createPress(3)).state.status).toBe('listening');
  });

  it.each([
    [[1, 2], 'nearby'],
    [[3], 'dismiss'],
  ])('maps press counts %j in the menu to %s', (pressCounts, intent) => {
    const session = startSession(createPress(3));
    session.sendEvent({ type: 'recognitionFailed' });

    pressCounts.map(createPress).forEach(session.sendEvent);

    expect(session.effects.at(-1)).toMatchObject({ request: { intent } });
  });
});

it('reports disabled dictation as the cause of a recognition failure', () => {
  const session = startSession(TOUCH);

  session.sendEvent({ type: 'recognitionFailed', cause: 'dictationDisabled' });

  expect(session.effects).toContainEqual({
    type: 'reportFailure',
    cause: 'dictationDisabled',
  });
});
