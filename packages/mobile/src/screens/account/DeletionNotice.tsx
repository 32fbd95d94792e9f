import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../hooks/store';
import { selectIsDeletionUnconfirmed } from '../../store/core/session/slice';
import type { RequestState } from '../auth/form/useRequestAction';

/** Says whether the account survived a failed deletion `request`. */
export function DeletionNotice({ request }: { request: RequestState }) {
  const { t } = useTranslation();
  const isUnconfirmed = useAppSelector(selectIsDeletionUnconfirmed);

  if (isUnconfirmed && request.status !== 'pending') {
    return (
      <Banner
        title={t('auth.sessionEnd.deletionUnconfirmed.title')}
        message={t('auth.sessionEnd.deletionUnconfirmed.message')}
        isAnnounced
      />
    );
  }
  if (request.status !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      title={t('auth.sessionEnd.deletionFailed.title')}
      message={request.message}
      isAnnounced
    />
  );
}
