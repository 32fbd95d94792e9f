import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { joinSpokenParts, SpokenGroup } from '../../components/SpokenGroup';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectEmail,
  selectIsEmailConfirmed,
} from '../../store/core/session/slice';
import { requestConfirmationCode } from '../../store/core/session/thunks';
import { spacing } from '../../theme/metrics';
import { useRequestAction } from '../auth/form/useRequestAction';

function ConfirmationOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { request, startRequest } = useRequestAction(async () => {
    await dispatch(requestConfirmationCode());
    if (navigation.isFocused()) navigation.navigate('ConfirmEmail');
  });

  return (
    <>
      <AppText variant="secondary">{t('account.confirmation.reason')}</AppText>
      {request.status === 'failed' && (
        <Banner tone="danger" title={request.message} isAnnounced />
      )}
      <Button
        label={t('account.confirmation.title')}
        isLoading={request.status === 'pending'}
        onPress={startRequest}
      />
    </>
  );
}

/** The account's address and whether it is confirmed. */
export function AccountCard() {
  const { t } = useTranslation();
  const email = useAppSelector(selectEmail);
  const isConfirmed = useAppSelector(selectIsEmailConfirmed);
  const caption = t('account.signedInAs');
  const status = t(
    isConfirmed
      ? 'account.confirmation.confirmed'
      : 'account.confirmation.unconfirmed'
  );

  return (
    <Card>
      <SpokenGroup label={joinSpokenParts([`${caption} ${email}`, status])}>
        <AppText variant="secondary">{caption}</AppText>
        <AppText variant="headline" style={styles.email}>
          {email}
        </AppText>
        <Chip
          label={status}
          icon={isConfirmed ? Check : TriangleAlert}
          tone={isConfirmed ? 'success' : 'warning'}
        />
      </SpokenGroup>
      {!isConfirmed && <ConfirmationOffer />}
    </Card>
  );
}

const styles = StyleSheet.create({ email: { marginBottom: spacing.sm } });
