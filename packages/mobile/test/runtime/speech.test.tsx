import { INSTRUCTION_KEY_PREFIX } from '../../src/domain/guidance/prompts/speechEffects';
import { accountSettingsChanged } from '../../src/store/core/settings/slice';
import { speakText } from '../../src/store/core/speech/thunks';
import { repeatInstruction } from '../../src/store/features/guidance/thunks';
import { startSampleJourney } from '../caneSteps';
import { setUpTestApi, type TestApp } from '../testApp';

const REMINDER = {
  text: 'Crossing in 10 meters.',
  priority: 'alert',
  key: `${INSTRUCTION_KEY_PREFIX}reminder`,
  ttlMs: 3000,
} as const;

const { launchApp } = setUpTestApi();
let app: TestApp;

async function speakReminder(
  engineState: 'failing' | 'stalled'
): Promise<void> {
  app.platform.speechOutput.setEngineState(engineState);
  app.dispatch(speakText(REMINDER));
  await app.finishSpeech();
}

beforeEach(async () => {
  app = await launchApp({ isRendered: false });
  app.platform.screenReader.setEnabled(true);
  await startSampleJourney(app);
  await app.finishSpeech();
  app.platform.log.clearEntries();
});

it('speaks an instruction at the selected rate', async () => {
  app.dispatch(accountSettingsChanged({ speechRate: 1.5 }));

  await app.runAction(() => app.dispatch(repeatInstruction()));

  expect(app.platform.speechOutput.getLastRate()).toBe(1.5);
});

it.each(['failing', 'stalled'] as const)(
  'vibrates when the engine is %s',
  async engineState => {
    await speakReminder(engineState);

    expect(app.platform.log.getTexts('phoneVibration')).toEqual(['warning']);
  }
);

it('passes a prompt that the engine rejects to the screen reader', async () => {
  await speakReminder('failing');

  expect(app.platform.log.getTexts('screenReader')).toEqual([REMINDER.text]);
});

describe('a prompt that expires in a stalled engine', () => {
  beforeEach(() => speakReminder('stalled'));

  it('is not passed to the screen reader', () => {
    expect(app.platform.log.getTexts('screenReader')).toEqual([]);
  });

  it('is followed by the current instruction', async () => {
    app.platform.speechOutput.setEngineState('working');

    await app.advanceSeconds(4);

    expect(app.getSpeech()).toEqual([expect.stringMatching(/^Head east/)]);
  });
});
