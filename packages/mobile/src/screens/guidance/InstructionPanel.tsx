import {
  formatFeatureDetail,
  formatFeatureSentence,
  formatFeatureTitle,
  formatWrittenDistance,
} from '@shoreline/shared';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FEATURE_ICONS } from '../../components/icons/routeIcons';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useAccessibility } from '../../context/AccessibilityContext';
import { isOtherSideOffered } from '../../domain/guidance/streetSide';
import type { GuidanceState } from '../../domain/guidance/types';
import { findUpcomingFeature } from '../../domain/guidance/upcoming';
import { roundPromptDistanceM } from '../../domain/guidance/wording/formatWaypoints';
import { useAppDispatch, useFormatContext } from '../../hooks/store';
import { reportOtherSide } from '../../store/features/guidance/thunks';
import { spacing } from '../../theme/metrics';
import type { Instruction } from './useInstruction';

/** A longer instruction takes more than two lines at display size. */
const MAX_DISPLAY_TITLE_LENGTH = 40;

function FeatureBanner({ guidance }: { guidance: GuidanceState }) {
  const format = useFormatContext();
  const feature = findUpcomingFeature(guidance, format.verbosity);
  if (!feature) return null;

  const title = formatFeatureTitle(feature, format);
  const isAhead = feature.offsetM > guidance.progressM;
  const distanceM = roundPromptDistanceM(feature.offsetM - guidance.progressM);
  const distance = formatWrittenDistance(distanceM, format);
  return (
    <Banner
      tone="accent"
      icon={FEATURE_ICONS[feature.type]}
      title={
        isAhead
          ? format.t('instructions.inDistance', { subject: title, distance })
          : title
      }
      message={formatFeatureDetail(feature, format)}
      spokenLabel={formatFeatureSentence(
        feature,
        isAhead ? distanceM : null,
        format
      )}
    />
  );
}

function OtherSideButton() {
  const { t } = useFormatContext();
  const dispatch = useAppDispatch();
  return (
    <Button
      variant="heroOutline"
      icon={ArrowLeftRight}
      label={t('guidance.screen.otherSide')}
      hint={t('guidance.screen.otherSideHint')}
      onPress={() => dispatch(reportOtherSide())}
    />
  );
}

interface InstructionPanelProps {
  guidance: GuidanceState;
  instruction: Instruction;
}

/** Nothing here is a live region, because the speech queue announces each change. */
export function InstructionPanel({
  guidance,
  instruction,
}: InstructionPanelProps) {
  const { title, spokenTitle, detail, phase } = instruction;
  const { isLargeText } = useAccessibility();
  const longTitleVariant = isLargeText ? 'headline' : 'title';
  const detailText = detail ? (
    <AppText color="onHeroSecondary">{detail}</AppText>
  ) : null;

  // At large text the crossing or stairs precede the detail, so that they show without scrolling.
  return (
    <>
      <View style={styles.text}>
        <ScreenHeading
          color="onHero"
          variant={
            title.length > MAX_DISPLAY_TITLE_LENGTH
              ? longTitleVariant
              : 'display'
          }
          aria-label={spokenTitle}
        >
          {title}
        </ScreenHeading>
        {!isLargeText && detailText}
      </View>
      {phase !== 'notice' && <FeatureBanner guidance={guidance} />}
      {isLargeText && detailText}
      {isOtherSideOffered(guidance) && <OtherSideButton />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
