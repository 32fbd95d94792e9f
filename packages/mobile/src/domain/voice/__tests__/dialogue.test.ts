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
  updatedAtMs: 0,
};

it('discards the context after an hour', () => {
  expect(getCurrentContext(CONTEXT, 3_600_000)).toBe(EMPTY_CONTEXT);
});

it('discards a destructive question after a minute', () => {
  expect(getCurrentContext(CONTEXT, 60_000).answer).toBeNull();
});
