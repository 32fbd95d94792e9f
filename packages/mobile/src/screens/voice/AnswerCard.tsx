import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { LineBadge } from '../../components/LineBadge';
import { useAccessibility } from '../../context/AccessibilityContext';
import type { Answer } from '../../domain/voice/types';
import { spacing } from '../../theme/metrics';

const FAILURE_ICONS = {
  notUnderstood: MessageCircleQuestionMark,
  offline: WifiOff,
  unavailable: CircleAlert,
};

export function AnswerCard({
  answer: { failure, line, text, title, writtenText = text },
}: {
  answer: Answer;
}) {
  const { isLargeText } = useAccessibility();
  return (
    <Card spokenLabel={text}>
      <View style={isLargeText ? styles.stackedHeader : styles.inlineHeader}>
        {failure && !isLargeText && (
          <IconTile icon={FAILURE_ICONS[failure]} tone="warning" />
        )}
        {line && <LineBadge line={line.line} color={line.color} />}
        <AppText variant={title ? 'title' : 'headline'} style={styles.heading}>
          {title ?? writtenText}
        </AppText>
      </View>
      {title ? <AppText variant="paragraph">{writtenText}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  inlineHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeader: { alignItems: 'flex-start', gap: spacing.sm },
  heading: { flexShrink: 1, maxWidth: '100%' },
});
