import { useNavigation } from '@react-navigation/native';
import Bus from 'lucide-react-native/icons/bus';
import Footprints from 'lucide-react-native/icons/footprints';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { NarrationButton } from '../../components/connected/NarrationButton';
import { Icon } from '../../components/Icon';
import { CaneIcon } from '../../components/icons/customIcons';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useAppSelector } from '../../hooks/store';
import { useNarration } from '../../hooks/store/useNarration';
import {
  selectIsDeletionUnconfirmed,
  selectOwnerId,
  selectSessionEndReason,
} from '../../store/core/session/slice';
import { spacing } from '../../theme/metrics';
import { WelcomeArtwork } from './WelcomeArtwork';

const BENEFITS = [
  { name: 'walking', icon: Footprints },
  { name: 'transit', icon: Bus },
  { name: 'cane', icon: CaneIcon },
] as const;

function BenefitList() {
  const { t } = useTranslation();
  return BENEFITS.map(({ name, icon }) => (
    <View key={name} style={styles.row}>
      <Icon icon={icon} color="accent" isScaled />
      <AppText color="onHeroSecondary">
        {t(`auth.welcome.benefits.${name}`)}
      </AppText>
    </View>
  ));
}

function BrandRow() {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, styles.brand]}>
      <Logo />
      <AppText variant="title" color="onHero" style={styles.appName}>
        {t('settings.about.appName')}
      </AppText>
      <NarrationButton variant="hero" />
    </View>
  );
}

/** Sign in comes first on a phone that has had an account. */
function useWelcomeActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownerId = useAppSelector(selectOwnerId);
  const signUpAction = {
    label: t('auth.createAccount'),
    onPress: () => navigation.navigate('SignUp'),
  };
  const signInAction = {
    label: t('auth.signIn'),
    onPress: () => navigation.navigate('SignIn', { email: '' }),
  };

  return ownerId ? [signInAction, signUpAction] : [signUpAction, signInAction];
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { isLargeText } = useAccessibility();
  const [mainAction, secondaryAction] = useWelcomeActions();
  const mainButton = <Button variant="accent" {...mainAction} />;
  const endReason = useAppSelector(state =>
    selectIsDeletionUnconfirmed(state)
      ? 'deletionUnconfirmed'
      : selectSessionEndReason(state)
  );
  const notice = endReason && {
    title: t(`auth.sessionEnd.${endReason}.title`),
    message: t(`auth.sessionEnd.${endReason}.message`),
  };
  useNarration(
    notice ? `${notice.title}. ${notice.message}` : t('auth.welcome.narration')
  );

  return (
    <Screen
      header="none"
      surface="hero"
      pinnedAction={mainButton}
      footer={
        <>
          {!isLargeText && mainButton}
          <Button variant="heroOutline" {...secondaryAction} />
        </>
      }
    >
      <BrandRow />
      {!isLargeText && <WelcomeArtwork />}
      <View style={styles.text}>
        <ScreenHeading color="onHero" style={!isLargeText && styles.headline}>
          {t('auth.welcome.headline')}
        </ScreenHeading>
        {!notice && <BenefitList />}
      </View>
      {notice && <Banner tone="primary" icon={Info} {...notice} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  brand: { paddingLeft: spacing.sm, paddingTop: spacing.md },
  // Part of the logotype, so it does not scale.
  appName: { flex: 1, fontSize: 24, lineHeight: 29 },
  text: { gap: spacing.md, padding: spacing.sm },
  headline: { fontSize: 40, lineHeight: 45 },
});
