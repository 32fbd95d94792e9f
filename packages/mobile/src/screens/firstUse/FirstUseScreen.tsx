import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectRemainingSetupSteps } from '../../store/firstUse/selectors';
import { setupStepDismissed, type SetupStep } from '../../store/firstUse/slice';
import { selectSessionPrompt } from '../../store/session/slice';
import { ConfirmationStep } from './ConfirmationStep';
import { PermissionStep } from './PermissionStep';
import { SafetyStep } from './SafetyStep';
import { SpeechChannelStep } from './SpeechChannelStep';
import type { StepProps } from './StepScreen';
import { TrialStep } from './TrialStep';

/** Counts only the steps that are shown, so that the numbers have no gaps. */
function useProgress(remainingSteps: SetupStep[]): StepProps['progress'] {
  const [shownSteps, setShownSteps] = useState<SetupStep[]>([]);
  const step = remainingSteps.at(0);
  if (step && !shownSteps.includes(step)) setShownSteps([...shownSteps, step]);

  const finishedCount = shownSteps.filter(
    shownStep => !remainingSteps.includes(shownStep)
  ).length;
  return {
    stepNumber: finishedCount + 1,
    stepCount: finishedCount + remainingSteps.length,
  };
}

function SetupStepper() {
  const dispatch = useAppDispatch();
  const remainingSteps = useAppSelector(
    selectRemainingSetupSteps,
    shallowEqual
  );
  const progress = useProgress(remainingSteps);
  const step = remainingSteps.at(0);
  if (!step) return <TrialStep />;

  const stepProps = {
    progress,
    onDismiss: () => dispatch(setupStepDismissed(step)),
  };
  if (step === 'safety') return <SafetyStep {...stepProps} />;
  if (step === 'speechChannel') return <SpeechChannelStep {...stepProps} />;
  return <PermissionStep key={step} name={step} {...stepProps} />;
}

export function FirstUseScreen() {
  const prompt = useAppSelector(selectSessionPrompt);
  return prompt === 'emailConfirmation' ? (
    <ConfirmationStep />
  ) : (
    <SetupStepper />
  );
}
