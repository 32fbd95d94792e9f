// Checks the installed sources, which `npm ci` modifies with the files in patches/.

import path from 'node:path';
import { readText, WORKSPACE_DIRECTORY } from '../nativeChecks/project';

const VIEW = 'react-native/Libraries/Components/View/View.js';
const VIEW_CONFIG_IOS =
  'react-native/Libraries/NativeComponent/BaseViewConfig.ios.js';
const TTS_GRADLE = 'react-native-tts/android/build.gradle';
const TTS_ANDROID =
  'react-native-tts/android/src/main/java/net/no_mad/tts/TextToSpeechModule.java';
const TTS_IOS = 'react-native-tts/ios/TextToSpeech/TextToSpeech.m';
const VOICE_GRADLE = '@react-native-voice/voice/android/build.gradle';
const VOICE_ANDROID =
  '@react-native-voice/voice/android/src/main/java/com/wenkesj/voice/VoiceModule.java';
const VOICE_IOS = '@react-native-voice/voice/ios/Voice/Voice.m';
const VOICE_JS = '@react-native-voice/voice/dist/index.js';
const GEOLOCATION_ANDROID =
  '@react-native-community/geolocation/android/src/main/java/com/reactnativecommunity/geolocation/PlayServicesLocationManager.java';
const GEOLOCATION_ANDROID_BASE =
  '@react-native-community/geolocation/android/src/main/java/com/reactnativecommunity/geolocation/BaseLocationManager.java';
const GEOLOCATION_IOS =
  '@react-native-community/geolocation/ios/RNCGeolocation.mm';
const GEOLOCATION_JS =
  '@react-native-community/geolocation/js/implementation.native.ts';

function readInstalledFile(relativePath: string): string {
  return readText(path.join(WORKSPACE_DIRECTORY, 'node_modules', relativePath));
}

it.each([
  [/jcenter/, TTS_GRADLE],
  [/hashCode/, TTS_ANDROID],
  [/(engines|setDefaultEngine)\(.+\s+if\(notReady/, TTS_ANDROID],
  [/BOOL \*/, TTS_IOS],
  [/jcenter/, VOICE_GRADLE],
  [/com\.android\.support/, VOICE_GRADLE],
  [/capture results and error\s+\[self teardown]/, VOICE_IOS],
  [/setCategory:self\.priorAudioCategory/, VOICE_IOS],
])('removes %s from %s', (pattern, relativePath) => {
  expect(readInstalledFile(relativePath)).not.toMatch(pattern);
});

it.each([
  ['onAccessibilityMagicTap = true', VIEW],
  ['onAccessibilityMagicTap: true', VIEW_CONFIG_IOS],
  ['(utteranceCount).equals(utteranceId)', TTS_ANDROID],
  ['MixWithOthers | AVAudioSessionCategoryOptionDuckOthers', TTS_IOS],
  ['utterance == _latestUtterance', TTS_IOS],
  ['return "Voice";', VOICE_ANDROID],
  ['matches != null', VOICE_ANDROID],
  ['RecognizerIntent.EXTRA_PREFER_OFFLINE', VOICE_ANDROID],
  ['[SFSpeechRecognizer authorizationStatus]', VOICE_IOS],
  ['requiresOnDeviceRecognition', VOICE_IOS],
  ['setAllowHapticsAndSystemSoundsDuringRecording:YES', VOICE_IOS],
  ['locationCallback == mLocationCallback', GEOLOCATION_ANDROID],
  ['location.getElapsedRealtimeNanos()', GEOLOCATION_ANDROID_BASE],
  ['options[@"enableBackgroundLocationUpdates"]', GEOLOCATION_IOS],
  ['pausesLocationUpdatesAutomatically = NO', GEOLOCATION_IOS],
  ['location.hasSpeed()', GEOLOCATION_ANDROID_BASE],
  ['location.hasBearing()', GEOLOCATION_ANDROID_BASE],
  ['desiredAccuracy = options.accuracy', GEOLOCATION_IOS],
  ['nextWatchID++', GEOLOCATION_JS],
  ['startSpeech(locale, options, callback)', VOICE_JS],
  ['self.prefersOffline &&', VOICE_IOS],
  ['AVSpeechSynthesisVoiceTraitIsNoveltyVoice', TTS_IOS],
  ['toLanguageTag()', TTS_ANDROID],
])('adds %p to %s', (text, relativePath) => {
  expect(readInstalledFile(relativePath)).toContain(text);
});
