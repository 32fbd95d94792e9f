import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { CaneIcon } from '../../components/icons/customIcons';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { selectSessionPrompt } from '../../store/core/session/slice';
import { selectRemainingSetupSteps } from '../../store/features/firstUse/selectors';
import {
  firstUseCompleted,
  setupStepDismissed,
  type SetupStep,
} from '../../store/features/firstUse/slice';
import { selectIsEntitled } from '../../store/features/subscription/slice';
import { SubscriptionPage } from '../account/subscription/SubscriptionPage';
import { ConfirmationStep } from './ConfirmationStep';
import { PermissionStep } from './PermissionStep';
import { SpeechChannelStep } from './SpeechChannelStep';
import { StepScreen, type StepProps } from './StepScreen';

function SafetyStep({ progress, onDismiss }: StepProps) {
  const { t } = useTranslation();
  return (
    <StepScreen
      progress={progress}
      icon={CaneIcon}
      title={t('settings.about.safety.title')}
      message={t('settings.about.safety.message')}
      footer={
        <Button label={t('firstUse.acceptSafetyNotice')} onPress={onDismiss} />
      }
    />
  );
}

/** The last step. It ends first use as soon as the user is entitled. */
function TrialStep() {
  const dispatch = useAppDispatch();
  const isEntitled = useAppSelector(selectIsEntitled);

  useEffect(() => {
    if (isEntitled) dispatch(firstUseCompleted());
  }, [dispatch, isEntitled]);

  if (isEntitled) return null;
  return <SubscriptionPage onSkip={() => dispatch(firstUseCompleted())} />;
}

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
