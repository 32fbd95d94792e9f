import { expect, it } from 'vitest';
import { EMPTY_CONTEXT, getCurrentContext } from '../dialogue';
import type { DialogueContext } from '../types';

const CONTEXT: DialogueContext = {
  ...EMPTY_CONTEXT,
  answer: {
    text: '',
    question: {
      text: 'End the journey?',
      confirmation: { intent: 'stop', slots: {} },
    },
  },
  updatedAtMs: 3_600_000,
};

it('discards the context after the clock is set back an hour', () => {
  expect(getCurrentContext(CONTEXT, 0)).toBe(EMPTY_CONTEXT);
});

it('discards a destructive question after the clock is set back a minute', () => {
  expect(
    getCurrentContext(CONTEXT, CONTEXT.updatedAtMs - 60_000).answer
  ).toBeNull();
});
