// Reads the selected route one row per utterance, so that an alert interrupts only one row.

import { formatSpokenRoute } from '../../../domain/routes/formatRouteOptions';
import {
  createRoutePreview,
  formatSpokenPreviewRow,
} from '../../../domain/routes/routePreview';
import type { Utterance } from '../../../domain/speech/types';
import { selectWallTimeMs } from '../../core/device/slice';
import { selectFormatContext } from '../../core/settings/slice';
import { selectSpeechQueue } from '../../core/speech/slice';
import { cancelSpeech, speakText } from '../../core/speech/thunks';
import type { AppThunk, RootState } from '../../types';
import { selectRouteOptions, selectSelectedRoute } from './slice';

const KEY_PREFIX = 'routeSteps:';
/** The last row stays queued for the duration of all the others. */
const TTL_MS = 60 * 60_000;

export interface RowPosition {
  sectionIndex: number;
  rowIndex: number;
}

function getRowKey({ sectionIndex, rowIndex }: RowPosition): string {
  return `${KEY_PREFIX}${sectionIndex}:${rowIndex}`;
}

function isRouteUtterance(utterance: Utterance | undefined): boolean {
  return utterance?.key?.startsWith(KEY_PREFIX) ?? false;
}

export function selectIsReadingRouteSteps(state: RootState): boolean {
  const { current, pending } = selectSpeechQueue(state);
  return isRouteUtterance(current?.utterance) || pending.some(isRouteUtterance);
}

export function selectIsReadingRow(
  state: RootState,
  position: RowPosition
): boolean {
  return (
    selectSpeechQueue(state).current?.utterance.key === getRowKey(position)
  );
}

export function stopReadingRouteSteps(): AppThunk {
  return cancelSpeech(KEY_PREFIX);
}

export function readRouteSteps(): AppThunk {
  return (dispatch, getState, { t }) => {
    const { destination } = selectRouteOptions(getState());
    const route = selectSelectedRoute(getState());
    if (!destination || !route) return;

    const context = selectFormatContext(getState(), t);
    const enqueueText = (key: string, text: string) =>
      dispatch(speakText({ text, key, priority: 'status', ttlMs: TTL_MS }));

    dispatch(stopReadingRouteSteps());
    enqueueText(
      `${KEY_PREFIX}summary`,
      formatSpokenRoute(route, selectWallTimeMs(getState()), context)
    );
    createRoutePreview(route, destination.name, context).forEach(
      ({ rows }, sectionIndex) =>
        rows.forEach((row, rowIndex) =>
          enqueueText(
            getRowKey({ sectionIndex, rowIndex }),
            formatSpokenPreviewRow(row, context)
          )
        )
    );
  };
}
