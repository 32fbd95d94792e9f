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
import { selectRouteOptions } from '../../../features/routeOptions/slice';
import type {
  HandleRequest,
  IntentHandler,
  IntentHandlers,
  Turn,
} from '../turn';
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

function createDeviceSwitchHandler(
  name: 'isCaneStandbyEnabled' | 'isHeadsetEnabled',
  titleKey: 'cane.standby.title' | 'settings.links.Headset'
): HandleRequest {
  return ({ slots }, turn) => {
    const isOn = slots.value === 'on';
    turn.dispatch(deviceSettingsChanged({ [name]: isOn }));
    return describeSetting(turn.t(titleKey), isOn, turn);
  };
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

/** Loads the routes again when they are being offered, or when `request.place` needs one without stairs. */
async function changeRoutePreferences(
  changes: Partial<RoutePreferences>,
  confirmation: Answer,
  request: VoiceRequest,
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
  const { destination, origin, time } = selectRouteOptions(getState());
  if (!destination || !(request.place || isChoosingRoute(turn)))
    return confirmation;
  const offer = await offerRoutes(
    destination,
    {
      mode: dialogue.request?.slots.mode,
      routeLabel: request.place && 'no_stairs',
    },
    turn,
    { origin, time }
  );
  return { ...offer, text: joinSentences([confirmation.text, offer.text]) };
}

function createRouteSwitchHandler(
  name: 'avoidStairs' | 'preferSignals'
): HandleRequest {
  return (request, turn) => {
    const isOn = request.slots.value === 'on';
    const title = turn.t(`settings.routePreferences.${name}.title`);
    const confirmation = describeSetting(title, isOn, turn);
    return changeRoutePreferences(
      { [name]: isOn },
      confirmation,
      request,
      turn
    );
  };
}

function setWalkingPace(request: VoiceRequest, turn: Turn): Promise<Answer> {
  const { t } = turn;
  const walkingPace = walkingPaceSchema.parse(request.slots.value);
  const confirmation = describeSetting(
    t('settings.routePreferences.pace.label'),
    t(`settings.routePreferences.pace.names.${walkingPace}`),
    turn
  );
  return changeRoutePreferences({ walkingPace }, confirmation, request, turn);
}

function acceptValue(handle: HandleRequest): IntentHandler {
  return { slots: ['value'], handle };
}

export const settingHandlers = {
  set_speech_rate: acceptValue(setSpeechRate),
  set_verbosity: acceptValue(setVerbosity),
  set_units: acceptValue(setUnits),
  set_appearance: acceptValue(setAppearance),
  set_speech_channel: acceptValue(setSpeechChannel),
  set_voice: acceptValue(setVoice),
  set_headset: acceptValue(
    createDeviceSwitchHandler('isHeadsetEnabled', 'settings.links.Headset')
  ),
  set_cane_standby: acceptValue(
    createDeviceSwitchHandler('isCaneStandbyEnabled', 'cane.standby.title')
  ),
  set_avoid_stairs: acceptValue(createRouteSwitchHandler('avoidStairs')),
  set_prefer_signals: acceptValue(createRouteSwitchHandler('preferSignals')),
  set_walking_pace: acceptValue(setWalkingPace),
} satisfies IntentHandlers;
