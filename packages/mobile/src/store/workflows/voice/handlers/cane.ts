import { formatCaneStatus } from '../../../../domain/cane/formatCaneStatus';
import {
  MAX_VIBRATION_LEVEL,
  OBSTACLE_SENSITIVITIES,
  type DiscoveredCane,
  type VibrationLevel,
} from '../../../../domain/cane/types';
import { joinSentences } from '../../../../domain/speech/speechText';
import { createChoice } from '../../../../domain/voice/menuItems';
import { resolveSettingValue } from '../../../../domain/voice/resolveSettingValue';
import type { Answer, VoiceRequest } from '../../../../domain/voice/types';
import { selectCane } from '../../../features/cane/slice';
import {
  changeCaneSettings,
  pairCane,
  reconnectCane,
  scanForCanes,
  testCaneVibration,
  unpairCane,
} from '../../../features/cane/thunks';
import { askForConfirmation, askYesOrNo } from '../questions';
import {
  waitForResult,
  type HandleRequest,
  type IntentHandlers,
  type Turn,
} from '../turn';

const VIBRATION_LEVELS: VibrationLevel[] = [1, 2, 3, 4, 5];

function describeCane({ getState, t }: Turn): Answer {
  const cane = selectCane(getState());
  return {
    text: joinSentences([
      formatCaneStatus(cane, t),
      !cane.device && t('voice.cane.pairHint'),
    ]),
  };
}

function describePairingFailure(
  cause: 'noneFound' | 'pairingFailed',
  { t }: Turn
): Answer {
  return {
    failure: 'unavailable',
    text: joinSentences([t(`cane.${cause}.title`), t(`cane.${cause}.message`)]),
  };
}

async function pairDiscoveredCane(
  cane: DiscoveredCane,
  turn: Turn
): Promise<Answer> {
  return (await turn.dispatch(pairCane(cane)))
    ? describeCane(turn)
    : describePairingFailure('pairingFailed', turn);
}

async function connectCane(request: VoiceRequest, turn: Turn): Promise<Answer> {
  const { dispatch, getState, t } = turn;
  if (request.cane) return pairDiscoveredCane(request.cane, turn);
  if (selectCane(getState()).device) {
    dispatch(reconnectCane());
    return describeCane(turn);
  }

  const canes = await waitForResult(turn, dispatch(scanForCanes()));
  if (!canes)
    return { failure: 'unavailable', text: t('cane.bluetoothNeeded') };
  if (canes.length === 0) return describePairingFailure('noneFound', turn);
  const choices = canes.map(cane =>
    createChoice(cane.name, { ...request, cane })
  );
  // The only cane in range can be someone else's.
  return choices.length === 1
    ? askYesOrNo(
        t('voice.cane.confirmPair', { name: canes[0].name }),
        choices[0].request
      )
    : { text: '', choices, question: { text: t('voice.cane.whichOne') } };
}

function requirePairedCane(handleRequest: HandleRequest): HandleRequest {
  return (request, turn) =>
    selectCane(turn.getState()).device
      ? handleRequest(request, turn)
      : describeCane(turn);
}

function removeCane(request: VoiceRequest, { dispatch, t }: Turn): Answer {
  if (!request.isConfirmed)
    return askForConfirmation(t('voice.cane.confirmUnpair'), request);
  dispatch(unpairCane());
  return { text: t('voice.cane.unpaired') };
}

function setStrength(
  { slots }: VoiceRequest,
  { dispatch, getState, t }: Turn
): Answer {
  const vibrationLevel = resolveSettingValue(
    VIBRATION_LEVELS,
    selectCane(getState()).settings.vibrationLevel,
    slots.value
  );
  dispatch(changeCaneSettings({ vibrationLevel }));
  return {
    text: t('voice.cane.strength', {
      level: vibrationLevel,
      maxLevel: MAX_VIBRATION_LEVEL,
    }),
  };
}

function setSensitivity(
  { slots }: VoiceRequest,
  { dispatch, getState, t }: Turn
): Answer {
  const sensitivity = resolveSettingValue(
    OBSTACLE_SENSITIVITIES,
    selectCane(getState()).settings.sensitivity,
    slots.value
  );
  dispatch(changeCaneSettings({ sensitivity }));
  return {
    text: t('voice.cane.sensitivity', {
      name: t(`cane.sensitivity.names.${sensitivity}`),
    }),
  };
}

export const caneHandlers = {
  cane_status: { handle: (_request, turn) => describeCane(turn) },
  pair_cane: { handle: connectCane },
  unpair_cane: { handle: requirePairedCane(removeCane) },
  test_vibration: {
    handle: (_request, turn) =>
      turn.dispatch(testCaneVibration())
        ? { text: turn.t('voice.cane.tested') }
        : describeCane(turn),
  },
  set_cane_strength: {
    slots: ['value'],
    handle: requirePairedCane(setStrength),
  },
  set_cane_sensitivity: {
    slots: ['value'],
    handle: requirePairedCane(setSensitivity),
  },
} satisfies IntentHandlers;
