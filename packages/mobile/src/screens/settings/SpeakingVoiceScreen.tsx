import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { SelectableCard } from '../../components/SelectableCard';
import { SkeletonRows } from '../../components/SkeletonRows';
import { usePlatform } from '../../context/PlatformContext';
import { useAppDispatch } from '../../hooks/store';
import { deviceSettingsChanged } from '../../store/core/settings/slice';
import { speakText } from '../../store/core/speech/thunks';
import { spacing } from '../../theme/metrics';
import { useVoiceOptions } from './useVoiceOptions';

function VoiceList() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { os } = usePlatform().deviceInfo;
  const { options, selectedOption, hasFailed, loadOptions } = useVoiceOptions();

  function selectVoice(voiceId: string | null) {
    dispatch(deviceSettingsChanged({ voiceId }));
    dispatch(
      speakText({
        text: t('settings.voice.sample'),
        priority: 'answer',
        key: 'voiceSample',
        interruptsSameKey: true,
        requiresTts: true,
      })
    );
  }

  if (hasFailed)
    return (
      <ErrorState
        title={t('settings.voice.errorTitle')}
        message={t('settings.voice.errorMessage')}
        onRetry={loadOptions}
      />
    );
  if (!options) return <SkeletonRows />;
  return (
    <>
      <AppText color="textSecondary" style={styles.remark}>
        {t(
          options.length > 1
            ? 'settings.voice.instructions'
            : 'settings.voice.noOthers'
        )}
      </AppText>
      <View
        role="radiogroup"
        aria-label={t('settings.links.SpeakingVoice')}
        style={styles.cards}
      >
        {options.map(option => (
          <SelectableCard
            key={option.id}
            title={option.title}
            subtitle={option.accent}
            isSelected={option === selectedOption}
            onSelect={() => selectVoice(option.id)}
          />
        ))}
      </View>
      <AppText variant="secondary" style={styles.remark}>
        {t(`settings.voice.installation.${os}`)}
      </AppText>
    </>
  );
}

export function SpeakingVoiceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.links.SpeakingVoice')}>
      <VoiceList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  remark: { paddingHorizontal: spacing.xs },
});
