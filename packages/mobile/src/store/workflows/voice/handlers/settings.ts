import {
  MAX_SPEECH_RATE,
  MIN_SPEECH_RATE,
  verbositySchema,
  walkingPaceSchema,
  type RoutePreferences,
} from '@shoreline/shared';
import { joinSentences } from '../../../../domain/speech/speechText';
import {
  findVoiceOption,
  listVoiceOptions,
} from '../../../../domain/speech/voiceOptions';
import { resolveSettingValue } from '../../../../domain/voice/resolveSettingValue';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import {
  accountSettingsChanged,
  deviceSettingsChanged,
  selectAccountSettings,
  selectDeviceSettings,
} from '../../../core/settings/slice';
import type { IntentHandlers, Turn } from '../turn';
import { isChoosingRoute, offerRoutes } from './routeOffers';

const SPEECH_RATES = [
  MIN_SPEECH_RATE,
  0.75,
  1,
  1.25,
  1.5,
  1.75,
  MAX_SPEECH_RATE,
];

function describeSetting(
  name: string,
  value: string | boolean,
  { t }: Turn
): Answer {
  const valueText =
    typeof value === 'string'
      ? value
      : t(value ? 'voice.settings.on' : 'voice.settings.off');
  return { text: t('voice.settings.changed', { name, value: valueText }) };
}

function setSpeechRate({ slots }: VoiceRequest, turn: Turn): Answer {
  const { dispatch, getState, t } = turn;
  const currentRate = selectAccountSettings(getState()).speechRate;
  // The slider can set a rate between two of these.
  const rates = [...new Set([...SPEECH_RATES, currentRate])].sort(
    (first, second) => first - second
  );
  const speechRate = resolveSettingValue(rates, currentRate, slots.value);
  dispatch(accountSettingsChanged({ speechRate }));
  return describeSetting(
    t('settings.speechRate.label'),
    t('settings.speechRate.spokenValue', { rate: speechRate }),
    turn
  );
}

function setVerbosity({ slots }: VoiceRequest, turn: Turn): Answer {
  const { dispatch, format, t } = turn;
  const verbosity = resolveSettingValue(
    verbositySchema.options,
    format.verbosity,
    slots.value
  );
  dispatch(accountSettingsChanged({ verbosity }));
  const { text } = describeSetting(
    t('settings.verbosity.label'),
    t(`settings.verbosity.names.${verbosity}`),
    turn
  );
  return {
    text: joinSentences([
      text,
      t(`settings.verbosity.descriptions.${verbosity}`),
    ]),
  };
}

function setUnits({ slots }: VoiceRequest, turn: Turn): Answer {
  const units = slots.value === 'imperial' ? 'imperial' : 'metric';
  turn.dispatch(accountSettingsChanged({ units }));
  return describeSetting(
    turn.t('settings.units.label'),
    turn.t(`settings.units.${units}`),
    turn
  );
}

function setAppearance({ slots }: VoiceRequest, turn: Turn): Answer {
  const { dispatch, getState, t } = turn;
  const appearance = resolveSettingValue(
    ['system', 'light', 'dark'],
    selectDeviceSettings(getState()).appearance,
    slots.value
  );
  dispatch(deviceSettingsChanged({ appearance }));
  return describeSetting(
    t('settings.appearance.label'),
    t(`settings.appearance.${appearance}`),
    turn
  );
}

function setSpeechChannel({ slots }: VoiceRequest, turn: Turn): Answer {
  const usesScreenReader = slots.value === 'screenReader';
  turn.dispatch(
    deviceSettingsChanged({
      speechChannel: usesScreenReader ? 'screenReader' : 'tts',
    })
  );
  return describeSetting(
    turn.t('settings.speechChannel.title'),
    usesScreenReader,
    turn
  );
}

function setCaneStandby({ slots }: VoiceRequest, turn: Turn): Answer {
  const isCaneStandbyEnabled = slots.value === 'on';
  turn.dispatch(deviceSettingsChanged({ isCaneStandbyEnabled }));
  return describeSetting(
    turn.t('cane.standby.title'),
    isCaneStandbyEnabled,
    turn
  );
}

function setHeadset({ slots }: VoiceRequest, turn: Turn): Answer {
  const isHeadsetEnabled = slots.value === 'on';
  turn.dispatch(deviceSettingsChanged({ isHeadsetEnabled }));
  return describeSetting(
    turn.t('settings.links.Headset'),
    isHeadsetEnabled,
    turn
  );
}

/** The answer is spoken in the new voice, so it is also the sample. */
async function setVoice({ slots }: VoiceRequest, turn: Turn): Promise<Answer> {
  const { dispatch, getState, t } = turn;
  const voices = await dispatch((_dispatch, _getState, { platform }) =>
    platform.speechOutput.listVoices()
  );
  const options = listVoiceOptions(voices, t);
  if (options.length === 1) return { text: t('settings.voice.noOthers') };

  const currentOption = findVoiceOption(
    options,
    selectDeviceSettings(getState()).voiceId
  );
  const nextIndex = (options.indexOf(currentOption) + 1) % options.length;
  const { id, title } = options[slots.value === 'default' ? 0 : nextIndex];
  dispatch(deviceSettingsChanged({ voiceId: id }));
  return describeSetting(t('settings.links.SpeakingVoice'), title, turn);
}

/** Routes that are being offered are loaded again with the new preferences. */
async function changeRoutePreferences(
  changes: Partial<RoutePreferences>,
  confirmation: Answer,
  turn: Turn
): Promise<Answer> {
  const { dialogue, dispatch, getState } = turn;
  dispatch(
    accountSettingsChanged({
      routePreferences: {
        ...selectAccountSettings(getState()).routePreferences,
        ...changes,
      },
    })
  );
  if (!dialogue.place || !isChoosingRoute(turn)) return confirmation;
  const offer = await offerRoutes(dialogue.place, {}, turn);
  return { ...offer, text: joinSentences([confirmation.text, offer.text]) };
}

function setRouteSwitch(
  name: 'avoidStairs' | 'preferSignals',
  { slots }: VoiceRequest,
  turn: Turn
): Promise<Answer> {
  const isOn = slots.value === 'on';
  return changeRoutePreferences(
    { [name]: isOn },
    describeSetting(
      turn.t(`settings.routePreferences.${name}.title`),
      isOn,
      turn
    ),
    turn
  );
}

function setWalkingPace({ slots }: VoiceRequest, turn: Turn): Promise<Answer> {
  const { t } = turn;
  const walkingPace = walkingPaceSchema.parse(slots.value);
  const confirmation = describeSetting(
    t('settings.routePreferences.pace.label'),
    t(`settings.routePreferences.pace.names.${walkingPace}`),
    turn
  );
  return changeRoutePreferences({ walkingPace }, confirmation, turn);
}

export const settingHandlers = {
  set_speech_rate: { slots: ['value'], handle: setSpeechRate },
  set_verbosity: { slots: ['value'], handle: setVerbosity },
  set_units: { slots: ['value'], handle: setUnits },
  set_appearance: { slots: ['value'], handle: setAppearance },
  set_speech_channel: { slots: ['value'], handle: setSpeechChannel },
  set_voice: { slots: ['value'], handle: setVoice },
  set_headset: { slots: ['value'], handle: setHeadset },
  set_cane_standby: { slots: ['value'], handle: setCaneStandby },
  set_avoid_stairs: {
    slots: ['value'],
    handle: (request, turn) => setRouteSwitch('avoidStairs', request, turn),
  },
  set_prefer_signals: {
    slots: ['value'],
    handle: (request, turn) => setRouteSwitch('preferSignals', request, turn),
  },
  set_walking_pace: { slots: ['value'], handle: setWalkingPace },
} satisfies IntentHandlers;
