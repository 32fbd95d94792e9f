import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackgroundLocationBanner } from '../../components/connected/BackgroundLocationBanner';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectIsExploreEnabled } from '../../store/features/explore/slice';
import { setExploreEnabled } from '../../store/features/explore/thunks';

/** The card with the Explore switch. `children` appears under the switch. */
export function ExploreControls({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector(selectIsExploreEnabled);
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('explore.toggle.title')}
          subtitle={t(isEnabled ? 'explore.toggle.on' : 'explore.toggle.off')}
          spokenLabel={t('explore.toggle.title')}
          isOn={isEnabled}
          onChange={isOn => dispatch(setExploreEnabled(isOn))}
        />
        {children}
      </ListGroup>
      {isEnabled && (
        <BackgroundLocationBanner title={t('explore.lockWarning')} />
      )}
    </>
  );
}
