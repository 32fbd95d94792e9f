import {
  formatFeatureDetail,
  formatFeatureSentence,
  formatFeatureTitle,
  formatWrittenDistance,
} from '@shoreline/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { FEATURE_ICONS } from '../../components/icons/routeIcons';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useAccessibility } from '../../context/AccessibilityContext';
import type { GuidanceState } from '../../domain/guidance/types';
import { findUpcomingFeature } from '../../domain/guidance/upcoming';
import { roundPromptDistanceM } from '../../domain/guidance/wording/formatStep';
import { useFormatContext } from '../../hooks/store';
import { spacing } from '../../theme/metrics';
import { RepeatButton } from './GuidanceControls';
import type { Instruction } from './useInstruction';

/** A longer instruction takes more than two lines at display size. */
const MAX_DISPLAY_TITLE_LENGTH = 40;

function FeatureBanner({
  guidance,
  isLocated,
}: {
  guidance: GuidanceState;
  isLocated: boolean;
}) {
  const format = useFormatContext();
  const feature = findUpcomingFeature(guidance, format.verbosity);
  if (!feature) return null;

  const title = formatFeatureTitle(feature, format);
  const hasDistance = isLocated && feature.offsetM > guidance.progressM;
  const distanceM = roundPromptDistanceM(feature.offsetM - guidance.progressM);
  const distance = formatWrittenDistance(distanceM, format);
  return (
    <Banner
      tone="accent"
      icon={FEATURE_ICONS[feature.type]}
      title={
        hasDistance
          ? format.t('instructions.inDistance', { subject: title, distance })
          : title
      }
      message={formatFeatureDetail(feature, format)}
      spokenLabel={formatFeatureSentence(
        feature,
        hasDistance ? distanceM : null,
        format
      )}
    />
  );
}

function getHeadingStyle(instruction: Instruction, isLargeText: boolean) {
  if ('caption' in instruction) {
    return { variant: 'body', color: 'onHeroSecondary' } as const;
  }
  const longTitleVariant = isLargeText ? 'headline' : 'title';
  const isLong = instruction.title.length > MAX_DISPLAY_TITLE_LENGTH;
  return {
    variant: isLong ? longTitleVariant : 'display',
    color: 'onHero',
  } as const;
}

interface InstructionPanelProps {
  guidance: GuidanceState;
  instruction: Instruction;
  /** A button beside `instruction.detail`. */
  detailAction: ReactNode;
}

/**
 * Nothing here is a live region, because the speech queue announces each change.
 * The heading stays mounted in every phase: a new one would take focus, and be read out at a curb.
 */
export function InstructionPanel({
  guidance,
  instruction,
  detailAction,
}: InstructionPanelProps) {
  const { title, spokenTitle, detail, phase } = instruction;
  const { isLargeText, isScreenReaderEnabled } = useAccessibility();
  const isTitleInHeader = 'caption' in instruction;
  const detailText =
    detail && !isTitleInHeader ? (
      <AppText color="onHeroSecondary">{detail}</AppText>
    ) : null;

  // At large text the crossing or stairs precede the detail, so that they show without scrolling.
  return (
    <>
      <View style={styles.text}>
        <ScreenHeading
          {...getHeadingStyle(instruction, isLargeText)}
          aria-label={spokenTitle}
        >
          {isTitleInHeader ? detail : title}
        </ScreenHeading>
        {!isLargeText && detailText && (
          <ButtonRow weights={[4, 3]}>
            {detailText}
            {detailAction}
          </ButtonRow>
        )}
      </View>
      {isScreenReaderEnabled && (
        <RepeatButton isPaused={guidance.status === 'paused'} isOnHero />
      )}
      {!isTitleInHeader && phase !== 'notice' && (
        <FeatureBanner guidance={guidance} isLocated={phase !== 'unlocated'} />
      )}
      {isLargeText && detailText}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
});
