import { DeviceEventEmitter } from 'react-native';
import Tts from 'react-native-tts';
import NativeHeadset from '../../../../specs/NativeHeadset';
import type { SpeechOutput, UtteranceOptions } from '../../speech';
import { createSpeechOutput } from '../speechOutput';
import { describeOnPlatform, flushPromises } from './mockHelpers';

jest.mock('../../../../specs/NativeHeadset', () => ({
  claimButtons: jest.fn(async () => false),
}));
jest.mock('react-native-tts', () => {
  const emitter = jest.requireActual('react-native').DeviceEventEmitter;
  const methodNames = [
    'getInitStatus',
    'setDefaultEngine',
    'setDefaultLanguage',
    'setDefaultRate',
    'setDefaultVoice',
    'setDucking',
    'setIgnoreSilentSwitch',
    'speak',
    'stop',
  ];
  return {
    ...Object.fromEntries(
      methodNames.map(name => [name, jest.fn(async () => 'success')])
    ),
    engines: async () => [
      { name: 'other.engine', default: false },
      { name: 'default.engine', default: true },
    ],
    voices: async () => [
      { id: 'local', language: 'en-IE' },
      { id: 'network', language: 'en-IE', networkConnectionRequired: true },
      { id: 'removed', language: 'en-AU', notInstalled: true },
      { id: 'finnish', language: 'fi-FI' },
    ],
    addListener: emitter.addListener.bind(emitter),
  };
});

const tts = jest.mocked(Tts);
let speechOutput: SpeechOutput;

/** Returns a mock that is called with the outcome. */
async function startUtterance(
  utteranceId: number | Promise<number>,
  rate = 1,
  options?: UtteranceOptions
): Promise<jest.Mock> {
  const onOutcome = jest.fn();
  tts.speak.mockImplementation(async () => utteranceId);
  void speechOutput.speak('Turn left', rate, options).then(onOutcome);
  await flushPromises();
  return onOutcome;
}

async function emitEvent(
  eventName: string,
  utteranceId: number
): Promise<void> {
  DeviceEventEmitter.emit(eventName, { utteranceId });
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners();
  speechOutput = createSpeechOutput('en-GB');
});

it.each([
  ['finished', 'tts-finish'],
  ['cancelled', 'tts-cancel'],
])('resolves to %s on %s', async (expectedOutcome, eventName) => {
  const onOutcome = await startUtterance(1);

  await emitEvent(eventName, 1);

  expect(onOutcome).toHaveBeenCalledWith(expectedOutcome);
});

it.each([
  [0.5, 0.25],
  [1, 0.5],
  [2, 0.75],
])(
  'converts rate multiplier %d to library rate %d',
  async (multiplier, expectedRate) => {
    await startUtterance(1, multiplier);

    expect(tts.setDefaultRate).toHaveBeenCalledWith(expectedRate);
  }
);

it('resolves to cancelled on stop without an engine event', async () => {
  const onOutcome = await startUtterance(1);

  speechOutput.stop();
  await flushPromises();

  expect(onOutcome).toHaveBeenCalledWith('cancelled');
});

it('ignores the late cancel event of a stopped utterance', async () => {
  await startUtterance(1);
  speechOutput.stop();
  const onOutcome = await startUtterance(2);

  await emitEvent('tts-cancel', 1);

  expect(onOutcome).not.toHaveBeenCalled();
});

it('handles an event that precedes the utterance id', async () => {
  let resolveId = (_utteranceId: number) => {};
  const onOutcome = await startUtterance(
    new Promise(resolve => (resolveId = resolve))
  );

  await emitEvent('tts-finish', 1);
  resolveId(1);
  await flushPromises();

  expect(onOutcome).toHaveBeenCalledWith('finished');
});

it('does not speak an utterance that is stopped during engine initialization', async () => {
  void speechOutput.speak('Turn left', 1);

  speechOutput.stop();
  await flushPromises();

  expect(tts.speak).not.toHaveBeenCalled();
});

it.each(['getInitStatus', 'speak'] as const)(
  'resolves to failed when %s rejects',
  async methodName => {
    tts[methodName].mockRejectedValueOnce(new Error('no_engine'));

    expect(await speechOutput.speak('Turn left', 1)).toBe('failed');
  }
);

it('selects the ducking playback session', async () => {
  await startUtterance(1);

  expect(tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
  expect(tts.setDucking).toHaveBeenCalledWith(true);
});

it('selects an English voice for another locale', async () => {
  speechOutput = createSpeechOutput('fi-FI');

  await startUtterance(1);

  expect(tts.setDefaultLanguage).toHaveBeenCalledWith('en-US');
});

it('lists only the English voices that work offline', async () => {
  expect(await speechOutput.listVoices()).toMatchObject([
    { id: 'local', regionCode: 'IE' },
  ]);
});

it('speaks with the voice of voiceId', async () => {
  await startUtterance(1, 1, { voiceId: 'local' });

  expect(tts.setDefaultVoice).toHaveBeenCalledWith('local');
});

it.each([null, 'removed'])(
  'returns to the default voice for voiceId %p',
  async voiceId => {
    await startUtterance(1, 1, { voiceId: 'local' });

    await startUtterance(2, 1, { voiceId });

    expect(tts.setDefaultLanguage.mock.calls).toEqual([['en-GB']]);
  }
);

describeOnPlatform('android', () => {
  it.each([
    { isUrgent: true, expectedOutcome: 'finished' },
    { isUrgent: false, expectedOutcome: 'failed' },
  ])(
    'resolves to $expectedOutcome without audio focus when isUrgent is $isUrgent',
    async ({ isUrgent, expectedOutcome }) => {
      tts.speak.mockImplementation(async () => {
        if (!tts.setDucking.mock.lastCall?.[0]) return 1;
        throw new Error(
          'Android AudioManager error, failed to request audio focus'
        );
      });
      const outcome = speechOutput.speak('Turn left', 1, { isUrgent });
      await flushPromises();

      await emitEvent('tts-finish', 1);

      expect(await outcome).toBe(expectedOutcome);
    }
  );

  it('retains the default voice of an English locale', async () => {
    await startUtterance(1);

    expect(tts.setDefaultLanguage).not.toHaveBeenCalled();
  });

  it.each([
    ['speak', 'error'],
    ['getInitStatus', 'no_engine'],
  ] as const)(
    'speaks on a restarted engine after %s rejects with code %p',
    async (methodName, code) => {
      tts[methodName].mockRejectedValueOnce({ code });
      const onOutcome = await startUtterance(1);

      await emitEvent('tts-finish', 1);

      expect(tts.setDefaultEngine).toHaveBeenCalledWith('default.engine');
      expect(onOutcome).toHaveBeenCalledWith('finished');
    }
  );

  it('resolves to failed on tts-error', async () => {
    const onOutcome = await startUtterance(1);

    await emitEvent('tts-error', 1);

    expect(onOutcome).toHaveBeenCalledWith('failed');
  });
});

describeOnPlatform('ios', () => {
  it('does not reconfigure the audio session of the headset module', async () => {
    jest.mocked(NativeHeadset.claimButtons).mockResolvedValueOnce(true);

    await startUtterance(1);

    expect(tts.setIgnoreSilentSwitch).toHaveBeenCalledWith('inherit');
    expect(tts.setDucking).toHaveBeenCalledWith(false);
  });

  it('selects the English voice of the region', async () => {
    await startUtterance(1);

    expect(tts.setDefaultLanguage.mock.calls).toEqual([['en-GB']]);
  });

  it('selects en-US in a region that has no English voice', async () => {
    tts.setDefaultLanguage.mockRejectedValueOnce({ code: 'not_found' });
    speechOutput = createSpeechOutput('en-FI');

    await startUtterance(1);

    expect(tts.setDefaultLanguage).toHaveBeenLastCalledWith('en-US');
  });

  it('stops an utterance that an audio interruption paused', async () => {
    await startUtterance(1);

    await emitEvent('tts-pause', 1);

    expect(tts.stop).toHaveBeenCalledWith(false);
  });

  it('does not subscribe to the unsupported tts-error event', () => {
    expect(DeviceEventEmitter.listenerCount('tts-error')).toBe(0);
  });
});
