import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { InstalledVoice } from '../../domain/speech/voiceOptions';

/** The app's text is English, which the voice of another language would mispronounce. */
const FALLBACK_VOICE_LOCALE = 'en-US';

export async function listVoices(): Promise<InstalledVoice[]> {
  await Tts.getInitStatus();
  return (await Tts.voices()).flatMap(voice => {
    const [language, regionCode = ''] = voice.language.split('-');
    if (
      language !== 'en' ||
      voice.notInstalled ||
      voice.networkConnectionRequired
    )
      return [];
    // The name of an Android voice is its id.
    return {
      id: voice.id,
      name: Platform.OS === 'ios' ? voice.name : null,
      regionCode,
    };
  });
}

async function selectDefaultVoice(deviceLocale: string): Promise<void> {
  const isEnglish = deviceLocale.startsWith('en');
  await Tts.setDefaultLanguage(isEnglish ? deviceLocale : FALLBACK_VOICE_LOCALE)
    .catch(() => Tts.setDefaultLanguage(FALLBACK_VOICE_LOCALE))
    // Without an English voice, the current voice remains in use.
    .catch(() => {});
}

/** Returns a function that sets the voice of a newly initialized engine. */
export function createVoiceSelector(deviceLocale: string) {
  // On iOS, deviceLocale has the app's language, while the initial voice has the phone's.
  const isInitialVoiceEnglish =
    Platform.OS === 'android' && deviceLocale.startsWith('en');
  let currentVoiceId: string | null | undefined = isInitialVoiceEnglish
    ? null
    : undefined;

  return async function selectVoice(voiceId: string | null): Promise<void> {
    if (voiceId === currentVoiceId) return;
    const isInstalled =
      voiceId !== null && (await listVoices()).some(({ id }) => id === voiceId);
    if (isInstalled)
      await Tts.setDefaultVoice(voiceId).catch(() =>
        selectDefaultVoice(deviceLocale)
      );
    else await selectDefaultVoice(deviceLocale);
    currentVoiceId = voiceId;
  };
}
