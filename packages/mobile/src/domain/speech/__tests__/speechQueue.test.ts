import { describe, expect, it } from 'vitest';
import { INITIAL_SPEECH_QUEUE, reduceSpeechQueue } from '../speechQueue';
import type { SpeechEffect, SpeechEvent, SpeechRequest } from '../types';

function createRequestEvent(
  text: string,
  request: Partial<SpeechRequest> = {},
  nowMs = 0
): SpeechEvent {
  return {
    type: 'requested',
    request: { text, priority: 'status', ...request },
    rate: 1,
    nowMs,
  };
}

function createFinishEvent(utteranceId: number, nowMs = 0): SpeechEvent {
  return { type: 'ended', utteranceId, outcome: 'finished', nowMs };
}

function formatEffect(effect: SpeechEffect): string {
  if (effect.type === 'stopUtterance') return 'stop';
  return `${effect.type === 'startUtterance' ? 'start' : effect.outcome} ${effect.utterance.text}`;
}

function replayEvents(events: SpeechEvent[]): string[] {
  let state = INITIAL_SPEECH_QUEUE;
  return events.flatMap(event => {
    const transition = reduceSpeechQueue(state, event);
    state = transition.state;
    return transition.effects.map(formatEffect);
  });
}

describe('reduceSpeechQueue', () => {
  it('speaks requests of one priority in order, one at a time', () => {
    const effects = replayEvents([
      createRequestEvent('first'),
      createRequestEvent('second'),
      createFinishEvent(1),
    ]);

    expect(effects).toEqual(['start first', 'finished first', 'start second']);
  });

  it('preempts an answer with an alert and restarts the answer afterwards', () => {
    const effects = replayEvents([
      createRequestEvent('answer', { priority: 'answer' }),
      createRequestEvent('turn', { priority: 'alert' }),
      createFinishEvent(2),
    ]);

    expect(effects).toEqual([
      'start answer',
      'stop',
      'start turn',
      'finished turn',
      'start answer',
    ]);
  });

  it('does not restart a preempted utterance that has expired', () => {
    const effects = replayEvents([
      createRequestEvent('cafe', { ttlMs: 1000 }),
      createRequestEvent('turn', { priority: 'alert' }, 2000),
      createFinishEvent(2, 3000),
    ]);

    expect(effects).toEqual([
      'start cafe',
      'stop',
      'interrupted cafe',
      'start turn',
      'finished turn',
    ]);
  });

  it('reports a preempted utterance that expires before its restart as interrupted', () => {
    const effects = replayEvents([
      createRequestEvent('turn', { priority: 'alert', ttlMs: 3000 }),
      createRequestEvent('branch', { priority: 'obstacle' }, 2000),
      createFinishEvent(2, 4000),
    ]);

    expect(effects.at(-1)).toBe('interrupted turn');
  });

  it('drops a request that expires while it waits', () => {
    const effects = replayEvents([
      createRequestEvent('first'),
      createRequestEvent('stale', { ttlMs: 1000 }),
      createFinishEvent(1, 2000),
    ]);

    expect(effects).toEqual(['start first', 'finished first', 'expired stale']);
  });

  it('replaces a queued request that has the same key', () => {
    const effects = replayEvents([
      createRequestEvent('first'),
      createRequestEvent('old', { key: 'turn' }),
      createRequestEvent('new', { key: 'turn' }),
      createFinishEvent(1),
    ]);

    expect(effects).toEqual([
      'start first',
      'cancelled old',
      'finished first',
      'start new',
    ]);
  });

  it('stops the current utterance for a request with interruptsSameKey', () => {
    const effects = replayEvents([
      createRequestEvent('old', { key: 'turn' }),
      createRequestEvent('new', { key: 'turn', interruptsSameKey: true }),
    ]);

    expect(effects).toEqual([
      'start old',
      'stop',
      'cancelled old',
      'start new',
    ]);
  });

  it('continues with the next request when the engine stalls', () => {
    const effects = replayEvents([
      createRequestEvent('first'),
      createRequestEvent('second'),
      { type: 'tick', nowMs: 6000 },
    ]);

    expect(effects).toEqual([
      'start first',
      'stop',
      'failed first',
      'start second',
    ]);
  });

  it('ignores the end of an utterance that is no longer current', () => {
    const effects = replayEvents([
      createRequestEvent('status'),
      createRequestEvent('turn', { priority: 'alert' }),
      createFinishEvent(1),
    ]);

    expect(effects).toEqual(['start status', 'stop', 'start turn']);
  });

  it('cancels only the requests whose key has keyPrefix', () => {
    const effects = replayEvents([
      createRequestEvent('turn', { key: 'guidance/turn' }),
      createRequestEvent('battery', { key: 'cane' }),
      { type: 'cancelled', keyPrefix: 'guidance', nowMs: 0 },
    ]);

    expect(effects).toEqual([
      'start turn',
      'stop',
      'cancelled turn',
      'start battery',
    ]);
  });

  it('starts only alerts while the microphone is open', () => {
    const effects = replayEvents([
      { type: 'listeningChanged', isListening: true, nowMs: 0 },
      createRequestEvent('status'),
      createRequestEvent('turn', { priority: 'alert' }),
    ]);

    expect(effects).toEqual(['start turn']);
  });
});

it('does not replay an interrupted utterance with isReplayable false', () => {
  const effects = replayEvents([
    createRequestEvent('address', { priority: 'answer', isReplayable: false }),
    createRequestEvent('turn', { priority: 'alert' }),
    createFinishEvent(2),
  ]);

  expect(effects.slice(2)).toEqual([
    'interrupted address',
    'start turn',
    'finished turn',
  ]);
});

describe('a quiet period', () => {
  const quietEvent: SpeechEvent = {
    type: 'quietChanged',
    isQuiet: true,
    nowMs: 0,
  };

  it('stops the current utterance, and still speaks an alert', () => {
    const effects = replayEvents([
      createRequestEvent('status'),
      quietEvent,
      createRequestEvent('stairs', { priority: 'alert' }),
    ]);

    expect(effects).toEqual([
      'start status',
      'stop',
      'cancelled status',
      'start stairs',
    ]);
  });

  it.each([
    { nowMs: 59_000, expected: [] },
    { nowMs: 60_000, expected: ['start battery'] },
  ])('holds a status for 60 s (tick at $nowMs ms)', ({ nowMs, expected }) => {
    const effects = replayEvents([
      quietEvent,
      createRequestEvent('battery', {}, 40_000),
      { type: 'tick', nowMs },
    ]);

    expect(effects).toEqual(expected);
  });
});
