import { useEffect } from 'react';
import { TimePickerScreen } from '../../components/connected/TimePickerScreen';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectRouteOptions } from '../../store/features/routeOptions/slice';
import { changeTripPlan } from '../../store/features/routeOptions/thunks';
import { loadTimeZone } from '../../store/features/transit/thunks';

export function RouteTimeScreen() {
  const dispatch = useAppDispatch();
  const { destination, routeSet, time } = useAppSelector(selectRouteOptions);

  // Routes carry their time zone. If this fails too, the picker names the zone that it uses.
  useEffect(() => {
    if (destination && !routeSet)
      dispatch(loadTimeZone(destination)).catch(() => {});
  }, [destination, dispatch, routeSet]);

  return (
    <TimePickerScreen
      types={['departAt', 'arriveBy']}
      initialChoice={time}
      onDone={choice => dispatch(changeTripPlan({ time: choice }))}
    />
  );
}
