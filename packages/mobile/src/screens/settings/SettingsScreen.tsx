import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Compass from 'lucide-react-native/icons/compass';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Headphones from 'lucide-react-native/icons/headphones';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import { CaneIcon, CrossingIcon } from '../../components/icons/customIcons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { usePlatform } from '../../context/PlatformContext';
import { formatCaneStatus } from '../../domain/cane/formatCaneStatus';
import { formatSubscriptionStatus } from '../../domain/subscription/formatSubscriptionStatus';
import { useAppSelector } from '../../hooks/store';
import type { settings } from '../../i18n/en/settings';
import { selectUser } from '../../store/core/session/slice';
import {
  selectAccountSettings,
  selectDeviceSettings,
} from '../../store/core/settings/slice';
import { selectCane } from '../../store/features/cane/slice';
import { selectSubscription } from '../../store/features/subscription/slice';
import { PhoneSettings } from './PhoneSettings';
import {
  formatExploreCategories,
  formatMissingPermissions,
  formatRoutePreferences,
} from './settingSummaries';
import { SpeechSettingsCard } from './SpeechSettingsCard';
import { useVoiceOptions } from './useVoiceOptions';

interface LinkRowProps {
  screen: keyof typeof settings.links;
  icon: IconComponent;
  value?: string;
}

function LinkRow({ screen, icon, value }: LinkRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={t(`settings.links.${screen}`)}
      subtitle={value}
      hasChevron
      onPress={() => navigation.navigate(screen)}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion: version } = usePlatform().deviceInfo;
  const { routePreferences, exploreCategories } = useAppSelector(
    selectAccountSettings
  );
  const { isHeadsetEnabled } = useAppSelector(selectDeviceSettings);
  const voice = useVoiceOptions().selectedOption;
  const caneStatus = useAppSelector(state =>
    formatCaneStatus(selectCane(state), t)
  );
  const subscription = useAppSelector(selectSubscription);
  const user = useAppSelector(selectUser);
  const missingPermissions = useAppSelector(state =>
    formatMissingPermissions(state, t)
  );

  return (
    <Screen header="large" title={t('settings.title')}>
      <SpeechSettingsCard />
      <ListGroup>
        <LinkRow
          screen="SpeakingVoice"
          icon={AudioLines}
          value={voice?.title}
        />
        <LinkRow screen="Cane" icon={CaneIcon} value={caneStatus} />
        <LinkRow
          screen="Headset"
          icon={Headphones}
          value={t(
            isHeadsetEnabled ? 'settings.headset.on' : 'settings.headset.off'
          )}
        />
        <LinkRow
          screen="RoutePreferences"
          icon={CrossingIcon}
          value={formatRoutePreferences(routePreferences, t)}
        />
        <LinkRow
          screen="ExploreCategories"
          icon={Compass}
          value={formatExploreCategories(exploreCategories, t)}
        />
        <LinkRow
          screen="Subscription"
          icon={CreditCard}
          value={formatSubscriptionStatus(subscription, t)}
        />
        <LinkRow screen="Account" icon={UserRound} value={user?.email} />
      </ListGroup>
      <PhoneSettings />
      <ListGroup>
        <LinkRow
          screen="Permissions"
          icon={ShieldCheck}
          value={missingPermissions}
        />
        <LinkRow
          screen="Help"
          icon={CircleQuestionMark}
          value={t('settings.helpSummary')}
        />
        <LinkRow
          screen="About"
          icon={Info}
          value={t('settings.about.version', { version })}
        />
      </ListGroup>
    </Screen>
  );
}
