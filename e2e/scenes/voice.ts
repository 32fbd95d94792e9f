import type { AppDriver } from '../support/appDriver';
import type { Scene } from '../support/scenes';

/** Stops at the start of the read-back. */
async function speakTranscript(app: AppDriver, transcript: string) {
  await app.runInPage(
    ({ platform }, text) => platform.speechRecognition.emitTranscript(text),
    transcript
  );
  await app.advanceSeconds(2);
}

async function runDialogue(app: AppDriver, ...transcripts: string[]) {
  for (const [index, transcript] of transcripts.entries()) {
    await app.pressButton(index === 0 ? 'Voice' : 'Speak');
    await speakTranscript(app, transcript);
    // The read-back, and then the answer.
    await app.finishSpeech();
    await app.finishSpeech();
  }
}

export const scenes: Scene[] = [
  {
    name: 'listening',
    reachState: app => app.pressButton('Voice'),
    expectedText: 'Listening…',
  },
  {
    name: 'working',
    async reachState(app) {
      await app.pressButton('Voice');
      await speakTranscript(app, 'Take me to the train station');
    },
    expectedText: 'Working on it…',
  },
  {
    name: 'stop-description',
    reachState: app => runDialogue(app, 'Describe this stop'),
    expectedText: /Stop code \d{4}\./,
  },
  {
    name: 'answer',
    reachState: app => runDialogue(app, 'When is the next bus?'),
    expectedText: 'Listening. Try “take me there”.',
  },
  {
    name: 'question',
    reachState: app => runDialogue(app, 'Take me to Market Drugs'),
    expectedText: 'Start, or compare routes?',
  },
  {
    name: 'choice',
    reachState: app => runDialogue(app, 'Find a pharmacy'),
    expectedText: 'Alder Pharmacy',
  },
  {
    name: 'declined',
    reachState: app => runDialogue(app, 'Find the cheapest restaurant'),
    expectedText: 'Go on without that?',
  },
  {
    name: 'suggestion',
    reachState: app => runDialogue(app, 'I need to swing by Market Drugs'),
    expectedText: 'Did you mean “Take me to Market Drugs”?',
  },
  {
    name: 'lines',
    reachState: app => runDialogue(app, 'Which lines stop here?'),
    expectedText: 'Bus 6 to Quay Road',
  },
  {
    name: 'existing-note',
    reachState: app =>
      runDialogue(
        app,
        'Save this place as home',
        'Add a note to home saying Gate on the left',
        'Add a note to home saying Ring twice'
      ),
    expectedText: 'Replace it',
  },
  {
    name: 'not-understood',
    reachState: app => runDialogue(app, 'Make me a sandwich'),
    expectedText: "Sorry, I didn't understand.",
  },
  {
    name: 'offline',
    async reachState(app) {
      await app.setOnline(false);
      await runDialogue(app, 'Harbor Books');
    },
    expectedText: '“Cane battery”',
  },
  {
    name: 'menu',
    async reachState(app) {
      await runDialogue(app, 'Pair my cane');
      await app.advanceSeconds(3);
      await app.pressButton('Yes');
      await app.finishSpeech();
      await app.runInPage(({ platform: { caneLink } }) => {
        caneLink.emitButton('hold');
        caneLink.emitButton('press');
      });
    },
    expectedText: 'Cane menu',
  },
  {
    name: 'dictation-off',
    async reachState(app) {
      await app.pressButton('Voice');
      await app.runInPage(({ platform }) =>
        platform.speechRecognition.emitError('dictationDisabled')
      );
    },
    expectedText: 'turn on Enable Dictation',
  },
  {
    name: 'help',
    async reachState(app) {
      await app.openScreen('Help');
      await app.pressButton('Around you');
    },
    expectedText: 'Hear places near you',
  },
];
