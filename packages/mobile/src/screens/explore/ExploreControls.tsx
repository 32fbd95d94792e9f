import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BackgroundLocationBanner } from '../../components/connected/BackgroundLocationBanner';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { SwitchOffCause } from '../../domain/explore/types';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectExplore,
  selectIsExploreEnabled,
} from '../../store/features/explore/slice';
import { setExploreEnabled } from '../../store/features/explore/thunks';

/** The screen has a notice of its own for each other cause. */
const UNATTENDED_CAUSES: SwitchOffCause[] = [
  'inactivity',
  'noSignal',
  'restart',
];

/** The card with the Explore switch. `children` appears under the switch. */
export function ExploreControls({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsExploreEnabled);
  const switchOffCause = useAppSelector(
    state => selectExplore(state).switchOffCause
  );
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('explore.toggle.title')}
          subtitle={t('explore.toggle.subtitle')}
          isOn={isEnabled}
          onChange={isOn => dispatch(setExploreEnabled(isOn))}
        />
        {children}
      </ListGroup>
      {switchOffCause && UNATTENDED_CAUSES.includes(switchOffCause) && (
        <Banner
          tone="neutral"
          icon={Info}
          title={t(`explore.switchOff.${switchOffCause}`)}
        />
      )}
      {isEnabled && (
        <BackgroundLocationBanner title={t('explore.lockWarning')} />
      )}
    </>
  );
}
