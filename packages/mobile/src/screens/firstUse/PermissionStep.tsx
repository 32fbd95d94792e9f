import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { PermissionName } from '../../platform/permissions';
import { usePermission } from '../permissions/usePermission';
import { StepScreen, type StepProps } from './StepScreen';

interface PermissionStepProps extends StepProps {
  name: PermissionName;
}

function PermissionRequest({ name, progress, onDismiss }: PermissionStepProps) {
  const { t } = useTranslation();
  const { icon, title, reason, isConsentRequired, applyRemedy } =
    usePermission(name);

  return (
    <StepScreen
      progress={progress}
      icon={icon}
      title={title}
      message={reason}
      footer={
        <>
          <Button
            label={t(
              name === 'accessibilityService'
                ? 'permissions.agree'
                : 'common.continue'
            )}
            onPress={() => void applyRemedy().then(onDismiss)}
          />
          {isConsentRequired && (
            <Button
              variant="plain"
              label={t('firstUse.notNow')}
              onPress={onDismiss}
            />
          )}
        </>
      }
    />
  );
}

function PermissionRefusal({ name, progress, onDismiss }: PermissionStepProps) {
  const { t } = useTranslation();
  const { icon, limitTitle, limit, settingsStep, remedy, applyRemedy } =
    usePermission(name);

  return (
    <StepScreen
      progress={progress}
      icon={icon}
      tone="warning"
      title={limitTitle}
      message={remedy === 'settings' ? `${limit} ${settingsStep}` : limit}
      footer={
        <>
          {remedy && (
            <Button
              label={t(`permissions.remedies.${remedy}`)}
              onPress={() => void applyRemedy()}
            />
          )}
          <Button
            variant="plain"
            label={t('permissions.continueWithout')}
            onPress={onDismiss}
          />
        </>
      }
    />
  );
}

/** Gives the reason for a permission and, after a refusal, what is limited. A grant unmounts the step. */
export function PermissionStep(props: PermissionStepProps) {
  const { status } = usePermission(props.name);
  const [isAnswered, setIsAnswered] = useState(false);

  return isAnswered || status !== 'denied' ? (
    <PermissionRefusal {...props} />
  ) : (
    <PermissionRequest {...props} onDismiss={() => setIsAnswered(true)} />
  );
}
