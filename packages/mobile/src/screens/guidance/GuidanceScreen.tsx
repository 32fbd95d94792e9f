import { HeroScreen } from '../../components/HeroScreen';
import { useAppSelector } from '../../hooks/store';
import { selectGuidance } from '../../store/guidance/slice';
import type { GuidanceState } from '../../domain/guidance/types';
import { GuidanceBanners } from './GuidanceBanners';
import { GuidanceControls } from './GuidanceControls';
import { InstructionHeader } from './InstructionHeader';
import { InstructionPanel } from './InstructionPanel';
import { useGuidanceMap } from './useGuidanceMap';
import { useInstruction } from './useInstruction';
import { WalkProgress } from './WalkProgress';

function GuidanceContent({ guidance }: { guidance: GuidanceState }) {
  const instruction = useInstruction(guidance);
  const map = useGuidanceMap(guidance);

  return (
    <HeroScreen
      heroHeader={<InstructionHeader instruction={instruction} />}
      hero={<InstructionPanel guidance={guidance} instruction={instruction} />}
      map={map}
      footer={
        <>
          <WalkProgress guidance={guidance} />
          <GuidanceControls isPaused={guidance.status === 'paused'} />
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
