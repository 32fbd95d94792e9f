import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { joinSpokenParts, SpokenGroup } from '../../components/SpokenGroup';
import { useTheme } from '../../context/ThemeContext';
import { formatMenuInstructions } from '../../domain/voice/formatAnswer';
import type { Answer, Menu, VoiceTrigger } from '../../domain/voice/types';
import { radii, spacing } from '../../theme/metrics';
import { AnswerCard } from './AnswerCard';

const UPCOMING_ITEM_COUNT = 3;

interface CaneMenuProps {
  menu: Menu;
  answer: Answer | null;
  trigger: VoiceTrigger;
}

export function CaneMenu({
  menu: { items, index },
  answer,
  trigger,
}: CaneMenuProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { title, subtitle } = items[index];
  const position = t('voice.menu.position', {
    position: index + 1,
    count: items.length,
  });

  return (
    <>
      {answer?.text ? <AnswerCard answer={answer} /> : null}
      {answer?.question && (
        <AppText variant="headline" color="onHero">
          {answer.question.text}
        </AppText>
      )}
      <SpokenGroup
        label={joinSpokenParts([title, position])}
        style={[
          styles.item,
          { backgroundColor: colors.heroFill, borderColor: colors.accent },
        ]}
      >
        <AppText variant="secondary" color="onHeroSecondary" isCentered>
          {position}
        </AppText>
        <AppText variant="display" color="onHero" isCentered>
          {title}
        </AppText>
        {subtitle ? (
          <AppText color="onHeroSecondary" isCentered>
            {subtitle}
          </AppText>
        ) : null}
      </SpokenGroup>
      <View style={styles.upcomingItems}>
        {items
          .slice(index + 1, index + 1 + UPCOMING_ITEM_COUNT)
          .map((item, offset) => (
            <AppText
              key={offset}
              variant="headline"
              color="onHeroSecondary"
              isCentered
            >
              {item.title}
            </AppText>
          ))}
      </View>
      <AppText color="onHeroSecondary" isCentered>
        {formatMenuInstructions(trigger, t)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  upcomingItems: { flexGrow: 1, gap: spacing.xl, paddingVertical: spacing.md },
  item: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderWidth: 2,
    borderRadius: radii.card,
  },
});
