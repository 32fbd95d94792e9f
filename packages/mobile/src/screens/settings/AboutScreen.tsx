import Bug from 'lucide-react-native/icons/bug';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { joinSpokenParts } from '../../components/SpokenGroup';
import { usePlatform } from '../../context/PlatformContext';
import { CreditList } from './CreditList';

const DATA_TOPICS = [
  { name: 'account', icon: UserRound },
  { name: 'location', icon: MapPin },
  { name: 'voice', icon: Mic },
  { name: 'crashes', icon: Bug },
] as const;

function AppCard() {
  const { t } = useTranslation();
  const { appVersion } = usePlatform().deviceInfo;
  const name = t('settings.about.appName');
  const version = t('settings.about.version', { version: appVersion });
  const tagline = t('settings.about.tagline');

  return (
    <Card
      surface="hero"
      spokenLabel={joinSpokenParts([name, version, tagline])}
    >
      <Logo size={52} />
      <View>
        <AppText variant="display" color="onHero">
          {name}
        </AppText>
        <AppText variant="secondary" color="onHeroSecondary">
          {version}
        </AppText>
      </View>
      <AppText color="onHeroSecondary">{tagline}</AppText>
    </Card>
  );
}

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.links.About')}>
      <AppCard />
      <Banner
        title={t('settings.about.safety.title')}
        message={t('settings.about.safety.message')}
      />
      <SectionHeading>{t('settings.about.data.heading')}</SectionHeading>
      <ListGroup>
        {DATA_TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`settings.about.data.${name}.title`)}
            subtitle={t(`settings.about.data.${name}.subtitle`)}
          />
        ))}
      </ListGroup>
      <SectionHeading>{t('settings.about.credits.heading')}</SectionHeading>
      <CreditList />
    </Screen>
  );
}
