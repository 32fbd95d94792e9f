import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

export function ExpiredTimetableBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon={CalendarX}
      title={t('transit.expiredTimetable.title')}
      message={t('transit.expiredTimetable.message')}
      isAnnounced
    />
  );
}
