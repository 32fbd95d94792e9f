import '@react-native-voice/voice';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { createSpeechRecognition } from '../speechRecognition';
import { describeOnPlatform, flushPromises } from './mockHelpers';

// The library's own JavaScript runs over a mock of its native module.
jest.mock('@react-native-voice/voice', () => {
  const createNativeMethod = () =>
    jest.fn((...callArguments) => callArguments.at(-1)(false));
  jest.requireActual('react-native').NativeModules.Voice = {
    startSpeech: createNativeMethod(),
    destroySpeech: createNativeMethod(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-voice/voice');
});

const { destroySpeech, startSpeech }: Record<string, jest.Mock> =
  NativeModules.Voice;
const handlers = {
  onPartialTranscript: jest.fn(),
  onFinalTranscript: jest.fn(),
  onError: jest.fn(),
};
const recognition = createSpeechRecognition('en-US');

async function emitError(message: string): Promise<void> {
  DeviceEventEmitter.emit('onSpeechError', { error: { message } });
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  return recognition.start(handlers);
});

afterEach(() => recognition.stop());

it('reports each distinct partial transcript once', () => {
  for (const transcript of ['', 'where', 'where', 'where am I']) {
    DeviceEventEmitter.emit('onSpeechPartialResults', { value: [transcript] });
  }

  expect(handlers.onPartialTranscript.mock.calls).toEqual([
    ['where'],
    ['where am I'],
  ]);
});

it('calls no handler once stop has been called', () => {
  void recognition.stop();

  DeviceEventEmitter.emit('onSpeechPartialResults', { value: ['where'] });

  expect(handlers.onPartialTranscript).not.toHaveBeenCalled();
});

it('destroys the previous recognizer before it starts another', async () => {
  await recognition.start(handlers);

  expect(destroySpeech.mock.invocationCallOrder[0]).toBeLessThan(
    startSpeech.mock.invocationCallOrder[1]
  );
});

it('does not open the microphone when stop directly follows start', async () => {
  startSpeech.mockClear();

  await Promise.all([recognition.start(handlers), recognition.stop()]);

  expect(startSpeech).not.toHaveBeenCalled();
});

it.each(['6/No speech input', '7/No match', '1110/No speech detected'])(
  'reports error %p as an empty transcript',
  async message => {
    await emitError(message);

    expect(handlers.onFinalTranscript).toHaveBeenCalledWith('');
  }
);

it.each(['3/Audio recording error', 'Session activation failed'])(
  'reports error %p as a failure',
  async message => {
    await emitError(message);

    expect(handlers.onError).toHaveBeenCalledTimes(1);
  }
);

it.each(['13/Language unavailable', '102/Assets are not installed'])(
  'retries once without the offline preference after error %p',
  async message => {
    await emitError(message);
    await emitError(message);

    expect(
      startSpeech.mock.calls.map(([, options]) => options.EXTRA_PREFER_OFFLINE)
    ).toEqual([true, false]);
  }
);

it('reports error 201 as disabled dictation', async () => {
  await emitError('201/Siri and Dictation are disabled');

  expect(handlers.onError).toHaveBeenCalledWith('dictationDisabled');
});

it.each([
  ['en-GB', 'en-GB'],
  ['en-US', 'en-FI'],
  ['en-US', 'fi-FI'],
])(
  'recognizes %s for device locale %s',
  async (expectedLocale, deviceLocale) => {
    await createSpeechRecognition(deviceLocale).start(handlers);

    expect(startSpeech.mock.lastCall[0]).toBe(expectedLocale);
  }
);

describeOnPlatform('ios', () => {
  it('treats onSpeechResults as a partial transcript', () => {
    DeviceEventEmitter.emit('onSpeechResults', { value: ['take me'] });

    expect(handlers.onPartialTranscript).toHaveBeenCalledWith('take me');
    expect(handlers.onFinalTranscript).not.toHaveBeenCalled();
  });

  it('rejects a start in the background', async () => {
    AppState.currentState = 'background';

    await expect(recognition.start(handlers)).rejects.toThrow('not visible');
  });
});

describeOnPlatform('android', () => {
  it('reports the first alternative of onSpeechResults as the final transcript', () => {
    DeviceEventEmitter.emit('onSpeechResults', {
      value: ['take me home', 'take me Rome'],
    });

    expect(handlers.onFinalTranscript).toHaveBeenCalledWith('take me home');
  });

  it('uses the last partial transcript when the final result is empty', () => {
    DeviceEventEmitter.emit('onSpeechPartialResults', { value: ['repeat'] });
    DeviceEventEmitter.emit('onSpeechResults', { value: [] });

    expect(handlers.onFinalTranscript).toHaveBeenCalledWith('repeat');
  });
});
