import type { ServiceAlert } from '@shoreline/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

interface ServiceAlertsProps {
  alerts: ServiceAlert[];
  isAnnounced?: boolean;
}

/** Shows the first alert's header, and every alert in full on request. */
export function ServiceAlerts({ alerts, isAnnounced }: ServiceAlertsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (alerts.length === 0) return null;
  const hasDetails = alerts.length > 1 || alerts[0].description !== '';
  const toggleAction = {
    label: t(isExpanded ? 'transit.hideDetails' : 'transit.showDetails'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <Banner
        title={t('transit.serviceAlerts', { count: alerts.length })}
        message={alerts[0].header}
        action={hasDetails ? toggleAction : undefined}
        isAnnounced={isAnnounced}
      />
      {isExpanded && (
        <ListGroup>
          {alerts.map(({ id, header, description }) => (
            <ListRow key={id} title={header} subtitle={description} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
