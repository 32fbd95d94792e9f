import { SUBSCRIPTION_PRODUCT_ID, type StorePlatform } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../context/PlatformContext';
import { useAppSelector } from '../../../hooks/store';
import { selectSubscription } from '../../../store/features/subscription/slice';

const MANAGEMENT_URLS: Record<StorePlatform, string> = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: `https://play.google.com/store/account/subscriptions?package=app.shoreline.mobile&sku=${SUBSCRIPTION_PRODUCT_ID}`,
};

/** Names and links the store that sold the subscription, which need not be this phone's. */
export function useManagement() {
  const { t } = useTranslation();
  const { deviceInfo, links } = usePlatform();
  const storePlatform =
    useAppSelector(selectSubscription)?.platform ?? deviceInfo.os;

  return {
    store: t(`subscription.stores.${storePlatform}`),
    manageAction: {
      label: t('subscription.manage'),
      onPress: () => void links.openUrl(MANAGEMENT_URLS[storePlatform]),
    },
  };
}
