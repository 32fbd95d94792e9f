import type { TransitAgency } from '@shoreline/shared';
import { fetchAgencies } from '../../services/transit';
import { selectLastFix } from '../device/slice';
import type { AppThunk } from '../types';

/** Resolves to no agencies when there is no fix or the request fails. */
export function findLocalAgencies(): AppThunk<Promise<TransitAgency[]>> {
  return async (_dispatch, getState, { http }) => {
    const fix = selectLastFix(getState());
    return fix ? fetchAgencies(http, fix).catch(() => []) : [];
  };
}
