import { CrossingCard } from '../../components/crossing/CrossingCard';
import { HeroScreen } from '../../components/HeroScreen';
import { useAccessibility } from '../../context/AccessibilityContext';
import { isNearRouteEnd } from '../../domain/guidance/arrival';
import { canReportOtherSide } from '../../domain/guidance/streetSide';
import type { GuidanceState } from '../../domain/guidance/types';
import { useAppSelector, useFormatContext } from '../../hooks/store';
import { useEndJourneyDialog } from '../../hooks/store/useJourneyDialogs';
import { selectGuidance } from '../../store/features/guidance/slice';
import { ReopenStepsButton } from '../transit/ReopenStepsButton';
import { EntranceDial } from './EntranceDial';
import { GpsBanner, GuidanceBanners } from './GuidanceBanners';
import {
  GuidanceControls,
  OtherSideButton,
  PauseButton,
  RepeatButton,
} from './GuidanceControls';
import { InstructionHeader } from './InstructionHeader';
import { InstructionPanel } from './InstructionPanel';
import { useGuidanceMap } from './useGuidanceMap';
import { useInstruction, type Instruction } from './useInstruction';
import { WalkProgress } from './WalkProgress';

/** The button is in the panel when the panel names the road's side and has the width. With a screen reader, Repeat follows the heading instead. */
function useOtherSidePosition(
  guidance: GuidanceState,
  { phase, detail }: Instruction
): 'panel' | 'body' | null {
  const { isNarrow, isScreenReaderEnabled } = useAccessibility();
  if (!canReportOtherSide(guidance)) return null;
  const isSideShown =
    ['beforeTurn', 'atTurn', 'unlocated'].includes(phase) && Boolean(detail);
  return isSideShown && !isNarrow && !isScreenReaderEnabled ? 'panel' : 'body';
}

function GuidanceContent({ guidance }: { guidance: GuidanceState }) {
  const instruction = useInstruction(guidance);
  const format = useFormatContext();
  const map = useGuidanceMap(guidance);
  const confirmEnd = useEndJourneyDialog('guidance');
  const { isLargeText, isScreenReaderEnabled } = useAccessibility();
  const isPaused = guidance.status === 'paused';
  // At large text the instruction fills the screen, and without a fix it can be wrong.
  const isGpsBannerFirst = isLargeText && guidance.gps.quality !== 'weak';
  const gpsBanner = <GpsBanner guidance={guidance} />;
  const otherSidePosition = useOtherSidePosition(guidance, instruction);

  return (
    <HeroScreen
      heroHeader={<InstructionHeader instruction={instruction} />}
      hero={
        <>
          {isGpsBannerFirst && gpsBanner}
          <InstructionPanel
            guidance={guidance}
            instruction={instruction}
            detailAction={
              otherSidePosition === 'panel' && <OtherSideButton isOnHero />
            }
          />
        </>
      }
      map={map}
      isMapHidden={'caption' in instruction}
      pinnedAction={
        isPaused ? (
          <PauseButton isPaused />
        ) : (
          !isScreenReaderEnabled && <RepeatButton isPaused={false} />
        )
      }
      footer={
        <>
          <WalkProgress guidance={guidance} />
          <GuidanceControls
            isPaused={isPaused}
            offersArrival={
              isNearRouteEnd(guidance) || guidance.arrivalSource !== null
            }
            onEnd={confirmEnd}
          />
        </>
      }
    >
      {!isGpsBannerFirst && gpsBanner}
      <GuidanceBanners guidance={guidance} />
      {instruction.phase === 'crossing' && (
        <CrossingCard crossing={instruction.crossing} format={format} />
      )}
      {instruction.phase === 'finalApproach' && (
        <EntranceDial guidance={guidance} />
      )}
      <ReopenStepsButton />
      {otherSidePosition === 'body' && (
        <OtherSideButton isAtCrossing={instruction.phase === 'crossing'} />
      )}
    </HeroScreen>
  );
}

export function GuidanceScreen() {
  const guidance = useAppSelector(selectGuidance);
  return guidance && <GuidanceContent guidance={guidance} />;
}
