import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import type { IconComponent } from '../../../components/Icon';
import type { Tone } from '../../../theme/tones';
import { useStoreName, type BillingNoticeName } from './useBilling';

const NOTICE_STYLES: Record<
  BillingNoticeName,
  { tone: Tone; icon?: IconComponent }
> = {
  pending: { tone: 'primary', icon: Clock },
  unconfirmed: { tone: 'primary', icon: Clock },
  cancelled: { tone: 'primary', icon: Info },
  nothingToRestore: { tone: 'primary', icon: Info },
  offline: { tone: 'warning', icon: WifiOff },
  storeUnreachable: { tone: 'warning' },
  restoreFailed: { tone: 'warning' },
  restoreUnconfirmed: { tone: 'warning' },
  paymentNeeded: { tone: 'warning' },
  receiptInUse: { tone: 'warning' },
  failed: { tone: 'danger' },
  invalidReceipt: { tone: 'danger' },
};

export function BillingNotice({ name }: { name: BillingNoticeName | null }) {
  const { t } = useTranslation();
  const store = useStoreName();
  if (!name) return null;

  return (
    <Banner
      {...NOTICE_STYLES[name]}
      title={t(`subscription.notices.${name}.title`, { store })}
      message={t(`subscription.notices.${name}.message`, { store })}
      isAnnounced
    />
  );
}
