import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Button } from '../../components/Button';
import { CaneIcon } from '../../components/icons/customIcons';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import {
  selectEmail,
  selectSessionPrompt,
  sessionPromptClosed,
} from '../../store/core/session/slice';
import { selectRemainingSetupSteps } from '../../store/features/firstUse/selectors';
import {
  setupStepDismissed,
  type SetupStep,
} from '../../store/features/firstUse/slice';
import { finishFirstUse } from '../../store/features/firstUse/thunks';
import { selectIsEntitled } from '../../store/features/subscription/slice';
import { signOut } from '../../store/workflows/account/thunks';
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
    if (isEntitled) dispatch(finishFirstUse());
  }, [dispatch, isEntitled]);

  if (isEntitled) return null;
  return <SubscriptionPage onSkip={() => dispatch(finishFirstUse())} />;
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

/** Follows a code sign-in that created an account, which a user who mistook the address does not expect. */
function AccountCreatedStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectEmail);
  return (
    <StepScreen
      progress={{ stepNumber: 1, stepCount: 1 }}
      icon={UserRoundPlus}
      title={t('firstUse.accountCreated.title')}
      message={t('firstUse.accountCreated.message', { email })}
      footer={
        <>
          <Button
            label={t('common.continue')}
            onPress={() => dispatch(sessionPromptClosed())}
          />
          <Button
            variant="plain"
            label={t('firstUse.accountCreated.useOtherAddress')}
            onPress={() => void dispatch(signOut())}
          />
        </>
      }
    />
  );
}

export function FirstUseScreen() {
  const prompt = useAppSelector(selectSessionPrompt);
  if (prompt === 'accountCreated') return <AccountCreatedStep />;
  if (prompt === 'emailConfirmation') return <ConfirmationStep />;
  return <SetupStepper />;
}
