import type { CaneButtonGesture } from '../src/domain/cane/types';
import { selectCane } from '../src/store/features/cane/slice';
import { selectVoiceSession } from '../src/store/workflows/voice/slice';
import { openVoiceAssistant } from '../src/store/workflows/voice/thunks';
import type { TestApp } from './testApp';

const TURN_TIMEOUT_SEC = 90;

export function getVoiceStatus(app: TestApp) {
  return selectVoiceSession(app.getState()).status;
}

/** Returns everything that the app says from the start of `action` until it falls silent. */
async function recordReply(app: TestApp, action: () => void): Promise<string> {
  const utteranceCount = app.getSpeech().length;
  await app.runAction(action);
  await app.advanceUntil(() => {
    const { partialTranscript, status } = selectVoiceSession(app.getState());
    return status !== 'working' && partialTranscript === '';
  }, TURN_TIMEOUT_SEC);
  await app.finishSpeech();
  return app.getSpeech().slice(utteranceCount).join(' ');
}

export function emitCaneGesture(
  app: TestApp,
  gesture: CaneButtonGesture
): Promise<string> {
  return recordReply(app, () => app.platform.caneLink.emitButton(gesture));
}

/** Says `transcript`, after opening the assistant if it is not listening. Returns the reply, read-back included. */
export async function speakCommand(
  app: TestApp,
  transcript: string
): Promise<string> {
  const { caneLink, speechRecognition } = app.platform;
  if (!['waiting', 'listening'].includes(getVoiceStatus(app))) {
    await app.runAction(() =>
      selectCane(app.getState()).status === 'connected'
        ? caneLink.emitButton('press')
        : app.dispatch(openVoiceAssistant())
    );
  }
  await app.advanceUntil(speechRecognition.isListening, TURN_TIMEOUT_SEC);
  return recordReply(app, () => speechRecognition.emitTranscript(transcript));
}

/** Presses the cane button until the menu is at `title`, and holds it. */
export async function chooseMenuItem(
  app: TestApp,
  title: string
): Promise<string> {
  if (getVoiceStatus(app) !== 'menu') await emitCaneGesture(app, 'hold');
  const { menu } = selectVoiceSession(app.getState());
  const index = menu?.items.findIndex(item => item.title === title) ?? -1;
  if (index < 0) throw new Error(`The menu has no item with title="${title}"`);
  while (selectVoiceSession(app.getState()).menu?.index !== index)
    await emitCaneGesture(app, 'press');
  return emitCaneGesture(app, 'hold');
}

/** Returns the reply to the last of `transcripts`. */
export async function speakCommands(
  app: TestApp,
  ...transcripts: string[]
): Promise<string> {
  let reply = '';
  for (const transcript of transcripts)
    reply = await speakCommand(app, transcript);
  return reply;
}
