import { capitalizeText } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { SpokenGroup } from '../../components/SpokenGroup';
import { useAccessibility } from '../../context/AccessibilityContext';

/** About two lines at the display size. */
const MAX_DISPLAY_LENGTH = 36;

export function Transcript({ text }: { text: string }) {
  const { t } = useTranslation();
  const { isLargeText } = useAccessibility();
  return (
    <SpokenGroup label={t('voice.spokenTranscript', { transcript: text })}>
      <AppText variant="secondary" color="onHeroSecondary">
        {t('voice.transcriptLabel')}
      </AppText>
      <AppText
        variant={
          isLargeText || text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'
        }
        color="onHero"
      >
        {t('voice.quotation', { text: capitalizeText(text) })}
      </AppText>
    </SpokenGroup>
  );
}
