import { HeroScreen } from '../../components/HeroScreen';
import type { GuidanceState } from '../../domain/guidance/types';
import { useAppSelector } from '../../hooks/store';
import { useEndJourneyDialog } from '../../hooks/store/useJourneyDialogs';
import { selectGuidance } from '../../store/features/guidance/slice';
import { GuidanceBanners } from './GuidanceBanners';
import { GuidanceControls, RepeatButton } from './GuidanceControls';
import { InstructionHeader } from './InstructionHeader';
import { InstructionPanel } from './InstructionPanel';
import { useGuidanceMap } from './useGuidanceMap';
import { useInstruction } from './useInstruction';
import { WalkProgress } from './WalkProgress';

function GuidanceContent({ guidance }: { guidance: GuidanceState }) {
  const instruction = useInstruction(guidance);
  const map = useGuidanceMap(guidance);
  const confirmEnd = useEndJourneyDialog('guidance');
  const isPaused = guidance.status === 'paused';

  return (
    <HeroScreen
      heroHeader={<InstructionHeader instruction={instruction} />}
      hero={<InstructionPanel guidance={guidance} instruction={instruction} />}
      map={map}
      pinnedAction={<RepeatButton isPaused={isPaused} />}
      footer={
        <>
          <WalkProgress guidance={guidance} />
          <GuidanceControls isPaused={isPaused} onEnd={confirmEnd} />
        </>
      }
    >
      <GuidanceBanners guidance={guidance} />
    </HeroScreen>
  );
}

export function GuidanceScreen() {
  const guidance = useAppSelector(selectGuidance);
  return guidance && <GuidanceContent guidance={guidance} />;
}
