import { CrossingCard } from '../../components/crossing/CrossingCard';
import { HeroScreen } from '../../components/HeroScreen';
import { useAccessibility } from '../../context/AccessibilityContext';
import { isNearRouteEnd } from '../../domain/guidance/arrival';
import { canReportOtherSide } from '../../domain/guidance/streetSide';
import type { GuidanceState } from '../../domain/guidance/types';
import { useAppSelector, useFormatContext } from '../../hooks/store';
import { useEndJourneyDialog } from '../../hooks/store/useJourneyDialogs';
import { selectGuidance } from '../../store/features/guidance/slice';
import { EntranceDial } from './EntranceDial';
import { GuidanceBanners } from './GuidanceBanners';
import {
  GuidanceControls,
  OtherSideButton,
  RepeatButton,
} from './GuidanceControls';
import { InstructionHeader } from './InstructionHeader';
import { InstructionPanel } from './InstructionPanel';
import { useGuidanceMap } from './useGuidanceMap';
import { useInstruction } from './useInstruction';
import { WalkProgress } from './WalkProgress';

function GuidanceContent({ guidance }: { guidance: GuidanceState }) {
  const instruction = useInstruction(guidance);
  const format = useFormatContext();
  const map = useGuidanceMap(guidance);
  const confirmEnd = useEndJourneyDialog('guidance');
  const { isScreenReaderEnabled } = useAccessibility();
  const isPaused = guidance.status === 'paused';

  return (
    <HeroScreen
      heroHeader={<InstructionHeader instruction={instruction} />}
      hero={<InstructionPanel guidance={guidance} instruction={instruction} />}
      map={map}
      isMapHidden={'caption' in instruction}
      pinnedAction={
        !isScreenReaderEnabled && <RepeatButton isPaused={isPaused} />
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
      <GuidanceBanners guidance={guidance} />
      {instruction.phase === 'crossing' && (
        <CrossingCard crossing={instruction.crossing} format={format} />
      )}
      {instruction.phase === 'finalApproach' && (
        <EntranceDial guidance={guidance} />
      )}
      {canReportOtherSide(guidance) && <OtherSideButton />}
    </HeroScreen>
  );
}

export function GuidanceScreen() {
  const guidance = useAppSelector(selectGuidance);
  return guidance && <GuidanceContent guidance={guidance} />;
}
