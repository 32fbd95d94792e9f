import type { TFunction } from 'i18next';

export interface InstalledVoice {
  id: string;
  /** Null on Android, where a voice has no name for users. */
  name: string | null;
  /** An ISO 3166 code such as "GB", or empty. */
  regionCode: string;
}

export interface VoiceOption {
  /** Null for the phone's default voice. */
  id: string | null;
  title: string;
  accent?: string;
}

/** Returns the default voice, then `voices` by accent and name. An unnamed voice is numbered within its accent. */
export function listVoiceOptions(
  voices: InstalledVoice[],
  t: TFunction
): VoiceOption[] {
  const accentByRegion: Partial<Record<string, string>> = t(
    'settings.voice.accents',
    { returnObjects: true }
  );
  const sortedVoices = voices
    .map(voice => ({
      ...voice,
      accent:
        accentByRegion[voice.regionCode] ?? t('settings.voice.otherAccent'),
    }))
    .sort(
      (first, second) =>
        first.accent.localeCompare(second.accent) ||
        (first.name ?? first.id).localeCompare(second.name ?? second.id)
    );

  const options = sortedVoices.map(({ id, name, accent }, index) => {
    if (name) return { id, title: name, accent };
    const firstIndex = sortedVoices.findIndex(voice => voice.accent === accent);
    return {
      id,
      title: t('settings.voice.numbered', {
        accent,
        number: index - firstIndex + 1,
      }),
    };
  });
  return [{ id: null, title: t('settings.voice.default') }, ...options];
}

/** Returns the option that speaks for `voiceId`, which is the default voice when `voiceId` is not installed. */
export function findVoiceOption(
  options: VoiceOption[],
  voiceId: string | null
): VoiceOption {
  return options.find(({ id }) => id === voiceId) ?? options[0];
}
