import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Mic from 'lucide-react-native/icons/mic';
import Pointer from 'lucide-react-native/icons/pointer';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { VibrationGuide } from '../cane/VibrationGuide';
import { CommandSection } from './CommandSection';

const CANE_BUTTON_ROWS = [
  { name: 'press', icon: Mic },
  { name: 'hold', icon: Pointer },
  { name: 'menu', icon: ListOrdered },
] as const;

export function HelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('voice.help.title')}>
      <Card surface="hero">
        <AppText variant="title" color="onHero">
          {t('voice.help.introduction.title')}
        </AppText>
        <AppText variant="paragraph" color="onHeroSecondary">
          {t('voice.help.introduction.text')}
        </AppText>
      </Card>

      <SectionHeading>{t('voice.help.commandsHeading')}</SectionHeading>
      {t('voice.help.sections', { returnObjects: true }).map(section => (
        <CommandSection key={section.title} {...section} />
      ))}

      <SectionHeading>{t('voice.help.caneButton.heading')}</SectionHeading>
      <ListGroup>
        {CANE_BUTTON_ROWS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`voice.help.caneButton.${name}.title`)}
            subtitle={t(`voice.help.caneButton.${name}.subtitle`)}
          />
        ))}
      </ListGroup>

      <VibrationGuide />
    </Screen>
  );
}
