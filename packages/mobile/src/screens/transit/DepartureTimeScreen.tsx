import { TimePickerScreen } from '../../components/connected/TimePickerScreen';
import type { ScreenProps } from '../../navigation/types';

export function DepartureTimeScreen({
  navigation,
  route,
}: ScreenProps<'DepartureTime'>) {
  const { stop, time } = route.params;
  return (
    <TimePickerScreen
      types={['departAt', 'first', 'last']}
      initialChoice={time}
      onDone={choice => navigation.popTo('Departures', { stop, time: choice })}
    />
  );
}
