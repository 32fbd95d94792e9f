import { useMemo } from 'react';
import { TRANSIT_MODE_ICONS } from '../../../components/icons/routeIcons';
import type { MapContent } from '../../../components/MapBackdrop';
import { createDestinationMarker } from '../../../components/mapMarkers';
import {
  getShapePoint,
  listShapePoints,
} from '../../../domain/ride/position/shapeMatching';
import {
  getBoardingCall,
  getDestinationCall,
  getExitCall,
  getRideOffsetM,
  isOnBoard,
  isWaiting,
} from '../../../domain/ride/selectors';
import type { RideState } from '../../../domain/ride/types';
import { useAppSelector } from '../../../hooks/store';
import { useThrottledFix } from '../../../hooks/store/useDeviceState';
import type { MapMarker } from '../../../platform/map/types';
import { selectCurrentFix } from '../../../store/core/device/slice';

/** The lines are redrawn after the vehicle has moved this far. */
const OFFSET_STEP_M = 10;
const FOCUS_MARGIN_M = 100;
const MAX_FOCUS_LENGTH_M = 2500;

/** Frames the line from the vehicle to the boarding stop, and after boarding toward the destination. The part behind the vehicle is gray. */
export function useRideMap(ride: RideState): MapContent {
  const fix = useThrottledFix();
  const isFixCurrent = useAppSelector(
    state => selectCurrentFix(state) !== null
  );
  const { shape, calls, mode, vehicle } = ride.trip;
  const destination =
    (ride.status === 'arrived' && getExitCall(ride)) ||
    getDestinationCall(ride);
  const awaitedVehicle = isWaiting(ride) ? vehicle : null;
  const hasVehicle = isOnBoard(ride) || awaitedVehicle !== null;
  const [userM, vehicleM] = [
    getRideOffsetM(ride),
    awaitedVehicle?.offsetM ?? getRideOffsetM(ride),
  ].map(offsetM => OFFSET_STEP_M * Math.round(offsetM / OFFSET_STEP_M));

  const focusStartM =
    ride.status === 'arrived'
      ? getBoardingCall(ride).offsetM
      : Math.max(Math.min(userM, vehicleM), userM - MAX_FOCUS_LENGTH_M) -
        FOCUS_MARGIN_M;
  const focusEndM =
    userM + (isWaiting(ride) ? FOCUS_MARGIN_M : MAX_FOCUS_LENGTH_M);

  const geometry = useMemo(() => {
    const endM = Math.max(userM, destination.offsetM);
    const markers: MapMarker[] = [
      ...calls
        .filter(call => call.offsetM < destination.offsetM && !call.isSkipped)
        .map(point => ({ type: 'dot' as const, point })),
      createDestinationMarker(destination),
    ];
    if (hasVehicle)
      markers.push({
        type: 'icon',
        point: getShapePoint(shape, vehicleM),
        icon: TRANSIT_MODE_ICONS[mode],
        tone: 'solid',
        size: 'medium',
      });
    return {
      lines: [
        { points: listShapePoints(shape, 0, userM), isMuted: true },
        { points: listShapePoints(shape, userM, endM) },
      ],
      markers,
      focusPoints: listShapePoints(
        shape,
        focusStartM,
        Math.min(endM, focusEndM)
      ),
    };
  }, [
    calls,
    destination,
    focusEndM,
    focusStartM,
    hasVehicle,
    mode,
    shape,
    userM,
    vehicleM,
  ]);

  const isOnLine = isOnBoard(ride) && ride.warning?.type !== 'offLine';
  const userLocation = isFixCurrent && !isOnLine ? fix : null;
  return { ...geometry, userLocation, headingDeg: null };
}
