import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CaneIcon } from '../../components/icons/customIcons';
import { StepScreen, type StepProps } from './StepScreen';

export function SafetyStep({ progress, onDismiss }: StepProps) {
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
