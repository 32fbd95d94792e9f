import { scrollToText } from '../steps/navigate';
import type { Scene } from '../support/scenes';

export const scenes: Scene[] = [
  {
    name: 'settings',
    expectedText: 'Speech rate',
    reachState: app => app.openTab('Settings'),
  },
  {
    name: 'settings-end',
    expectedText: 'Appearance',
    async reachState(app) {
      await app.openTab('Settings');
      await scrollToText(app, 'About');
    },
  },
  {
    name: 'speaking-voice',
    expectedText: 'Choose a voice to hear it.',
    reachState: app => app.openScreen('SpeakingVoice'),
  },
  {
    name: 'speaking-voice-loading',
    expectedText: 'Speaking voice',
    async reachState(app) {
      await app.runInPage(({ platform }) =>
        platform.speechOutput.setEngineState('stalled')
      );
      await app.openScreen('SpeakingVoice');
    },
  },
  {
    name: 'speaking-voice-empty',
    expectedText: 'no other English voice',
    async reachState(app) {
      await app.runInPage(({ platform }) =>
        platform.speechOutput.setVoices([])
      );
      await app.openScreen('SpeakingVoice');
    },
  },
  {
    name: 'speaking-voice-error',
    expectedText: 'The voices didn’t load',
    async reachState(app) {
      await app.runInPage(({ platform }) =>
        platform.speechOutput.setEngineState('failing')
      );
      await app.openScreen('SpeakingVoice');
    },
  },
  {
    name: 'headset',
    expectedText: 'What the buttons do',
    reachState: app => app.openScreen('Headset'),
  },
  {
    name: 'route-preferences',
    expectedText: 'Walking pace',
    reachState: app => app.openScreen('RoutePreferences'),
  },
  {
    name: 'about',
    expectedText: 'Your data',
    reachState: app => app.openScreen('About'),
  },
  {
    name: 'about-credits',
    expectedText: 'OpenStreetMap',
    async reachState(app) {
      await app.openScreen('About');
      await scrollToText(app, 'Atkinson');
    },
  },
];
