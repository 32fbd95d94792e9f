import { useNavigation } from '@react-navigation/native';
import { findPersonalLabel, type Place } from '@shoreline/shared';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/ButtonRow';
import { TimeButton } from '../../../components/connected/TimeButton';
import { CATEGORY_ICONS } from '../../../components/icons/categoryIcons';
import { SelectButton } from '../../../components/SelectButton';
import { useAppSelector } from '../../../hooks/store';
import { selectRouteOptions } from '../../../store/features/routeOptions/slice';

function getOriginIcon(origin: Place | null) {
  if (!origin) return LocateFixed;
  return findPersonalLabel(origin.name.toLowerCase()) === 'home'
    ? House
    : CATEGORY_ICONS[origin.category];
}

export function TripPlanControls() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { origin, time } = useAppSelector(selectRouteOptions);
  return (
    <ButtonRow>
      <SelectButton
        icon={getOriginIcon(origin)}
        label={
          origin
            ? t('navigate.origin.place', { name: origin.name })
            : t('navigate.origin.here')
        }
        hint={t('navigate.origin.hint')}
        onPress={() => navigation.navigate('RouteOrigin')}
      />
      <TimeButton
        time={time}
        onPress={() => navigation.navigate('RouteTime')}
      />
    </ButtonRow>
  );
}
