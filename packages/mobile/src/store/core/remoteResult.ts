// A slice for the latest result of one kind of API request.

import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { HttpClient } from '../../services/httpClient';
import {
  getErrorCode,
  type RequestErrorCode,
} from '../../services/RequestError';
import type { AppThunk } from '../types';
import type { Persistence } from './persistence';

export interface RemoteResult<Query, Data> {
  /** The last successful response. It outlives later failures, for use offline. */
  result: { query: Query; data: Data; fetchedAtMs: number } | null;
  /** The id of the request in progress. */
  requestId: string | null;
  /** Why the latest request failed. */
  errorCode: RequestErrorCode | null;
}

export const remoteResultPersistence: Persistence<
  RemoteResult<unknown, unknown>
> = { version: 1, fields: ['result'] };

export type RequestOutcome<Data, ErrorCode = RequestErrorCode> =
  { data: Data; errorCode: null } | { data: null; errorCode: ErrorCode };

/** The response to a superseded request is ignored, so a late one never replaces a newer one. */
export function createRemoteResultSlice<Query, Data>(name: string) {
  type State = RemoteResult<Query, Data>;
  const initialState: State = {
    result: null,
    requestId: null,
    errorCode: null,
  };
  return createSlice({
    name,
    initialState,
    reducers: {
      requestStarted(state, { payload: requestId }: PayloadAction<string>) {
        state.requestId = requestId;
      },
      requestSucceeded(
        state,
        { payload }: PayloadAction<Pick<State, 'requestId' | 'result'>>
      ) {
        return payload.requestId === state.requestId
          ? { ...initialState, result: payload.result }
          : state;
      },
      requestFailed(
        state,
        { payload }: PayloadAction<Pick<State, 'requestId' | 'errorCode'>>
      ) {
        if (payload.requestId !== state.requestId) return;
        state.requestId = null;
        state.errorCode = payload.errorCode;
      },
    },
  });
}

export async function toRequestOutcome<Data>(
  request: Promise<Data>
): Promise<RequestOutcome<Data>> {
  try {
    return { data: await request, errorCode: null };
  } catch (error) {
    return { data: null, errorCode: getErrorCode(error) };
  }
}

/** Runs `fetchData` and records it in `slice`. The promise never rejects. */
export function loadRemoteResult<Query, Data>(
  { actions }: ReturnType<typeof createRemoteResultSlice<Query, Data>>,
  query: NoInfer<Query>,
  fetchData: (http: HttpClient) => Promise<NoInfer<Data>>
): AppThunk<Promise<RequestOutcome<Data>>> {
  return async (dispatch, _getState, { http, platform }) => {
    const requestId = nanoid();
    dispatch(actions.requestStarted(requestId));
    try {
      const data = await fetchData(http);
      const result = { query, data, fetchedAtMs: platform.clock.getNowMs() };
      dispatch(actions.requestSucceeded({ requestId, result }));
      return { data, errorCode: null };
    } catch (error) {
      const errorCode = getErrorCode(error);
      dispatch(actions.requestFailed({ requestId, errorCode }));
      return { data: null, errorCode };
    }
  };
}
