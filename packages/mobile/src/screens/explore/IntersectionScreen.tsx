import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import {
  CrossingIcon,
  TrafficLightIcon,
} from '../../components/icons/customIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { layOutDialArms } from '../../domain/explore/dialLayout';
import {
  formatCrossStreets,
  listArmDirections,
  listLayoutDetails,
} from '../../domain/explore/formatIntersection';
import type { ScreenProps } from '../../navigation/types';
import { ClockDial } from './ClockDial';

export function IntersectionScreen({ route }: ScreenProps<'Intersection'>) {
  const { t } = useTranslation();
  const { approach, headingDeg } = route.params;
  const { intersection } = approach;

  return (
    <Screen title={t('explore.intersection.title')}>
      <ListGroup>
        <ListRow
          icon={intersection.hasTrafficLights ? TrafficLightIcon : CrossingIcon}
          title={formatCrossStreets({ intersection, entryArm: null }, t)}
          subtitle={listLayoutDetails(approach, t).join(', ')}
        />
        <ClockDial
          places={[]}
          headingDeg={headingDeg}
          layOutStreets={dial => layOutDialArms(intersection, dial)}
        />
      </ListGroup>
      <SectionHeading>{t('explore.intersection.armsHeading')}</SectionHeading>
      <ListGroup>
        {listArmDirections(intersection, headingDeg, t).map(
          ({ name, direction }, index) => (
            <ListRow key={index} title={name} value={direction} />
          )
        )}
      </ListGroup>
      <AppText variant="secondary" color="textSecondary">
        {t('explore.intersection.note')}
      </AppText>
    </Screen>
  );
}
