import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { NarrationButton } from '../../components/connected/NarrationButton';
import { EmptyState } from '../../components/EmptyState';
import type { IconComponent } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { useNarration } from '../../hooks/store/useNarration';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/tones';

export interface StepProps {
  progress: { stepNumber: number; stepCount: number };
  onDismiss: () => void;
}

interface StepScreenProps extends Pick<StepProps, 'progress'> {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

function StepProgress({ stepNumber, stepCount }: StepProps['progress']) {
  const { t } = useTranslation();
  const label = t('firstUse.progress', { stepNumber, stepCount });
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={label}
        fraction={stepNumber / stepCount}
        segmentCount={stepCount}
      />
      <AppText
        aria-hidden
        variant="label"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** The layout of one setup step. It speaks `title` and `message`. */
export function StepScreen({ progress, footer, ...content }: StepScreenProps) {
  useNarration(content.message, content.title);
  return (
    <Screen header="none" footer={footer}>
      <View style={styles.header}>
        {progress.stepCount > 1 && <StepProgress {...progress} />}
        <NarrationButton variant="card" />
      </View>
      <EmptyState {...content} isScreenHeading />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingTop: spacing.sm,
  },
  progress: { flex: 1, gap: spacing.md },
  label: { paddingHorizontal: spacing.xs },
});
