import type { TransitAgency } from '@shoreline/shared';
import Bus from 'lucide-react-native/icons/bus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MapIcon from 'lucide-react-native/icons/map';
import Type from 'lucide-react-native/icons/type';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { RowContentProps } from '../../components/RowContent';
import { usePlatform } from '../../context/PlatformContext';
import { useAppDispatch } from '../../hooks/store';
import { findLocalAgencies } from '../../store/features/transit/thunks';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const FONT_URL = 'https://www.brailleinstitute.org/freefont/';
/** An agency's URL comes from its feed, so it can be empty or have any scheme. */
const WEB_URL_PATTERN = /^https?:\/\//i;

function CreditRow({ url, ...content }: RowContentProps & { url: string }) {
  const { t } = useTranslation();
  const { crashReporter, links } = usePlatform();
  if (!WEB_URL_PATTERN.test(url)) return <ListRow {...content} />;
  return (
    <ListRow
      {...content}
      hint={t('settings.about.credits.opensBrowser')}
      trailing={
        <Icon icon={ExternalLink} size={20} color="textSecondary" isScaled />
      }
      onPress={() => void links.openUrl(url).catch(crashReporter.reportError)}
    />
  );
}

function useLocalAgencies(): TransitAgency[] {
  const dispatch = useAppDispatch();
  const [agencies, setAgencies] = useState<TransitAgency[]>([]);
  useEffect(() => {
    void dispatch(findLocalAgencies()).then(setAgencies);
  }, [dispatch]);
  return agencies;
}

export function CreditList() {
  const { t } = useTranslation();
  const localAgencies = useLocalAgencies();
  const agencies =
    localAgencies.length > 0
      ? localAgencies
      : [{ name: t('settings.about.credits.otherAgencies'), url: '' }];

  return (
    <ListGroup>
      <CreditRow
        icon={MapIcon}
        title={t('settings.about.credits.map.title')}
        subtitle={t('settings.about.credits.map.subtitle')}
        url={OSM_COPYRIGHT_URL}
      />
      {agencies.map(({ name, url }) => (
        <CreditRow
          key={name + url}
          icon={Bus}
          title={name}
          subtitle={t('settings.about.credits.agency')}
          url={url}
        />
      ))}
      <CreditRow
        icon={Type}
        title={t('settings.about.credits.font.title')}
        subtitle={t('settings.about.credits.font.subtitle')}
        url={FONT_URL}
      />
    </ListGroup>
  );
}
