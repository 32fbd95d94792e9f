import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { CaneIcon } from '../../components/icons/customIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectCane } from '../../store/features/cane/slice';
import { pairCane } from '../../store/features/cane/thunks';

export function DiscoveredCaneList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { attempt, scan, status } = useAppSelector(selectCane);
  if (!scan || scan.canes.length === 0) return null;

  return (
    <>
      <SectionHeading>{t('cane.nearbyCanes')}</SectionHeading>
      <ListGroup>
        {scan.canes.map(cane => {
          const isPairing =
            status === 'pairing' && attempt.deviceId === cane.deviceId;
          const actionLabel = t(isPairing ? 'cane.pairing.title' : 'cane.pair');
          return (
            <ListRow
              key={cane.deviceId}
              icon={CaneIcon}
              title={cane.name}
              spokenLabel={`${actionLabel} ${cane.name}`}
              trailing={
                <View>
                  <Chip
                    label={actionLabel}
                    tone={isPairing ? 'neutral' : 'solid'}
                  />
                </View>
              }
              onPress={() =>
                status !== 'pairing' && void dispatch(pairCane(cane))
              }
            />
          );
        })}
      </ListGroup>
    </>
  );
}
