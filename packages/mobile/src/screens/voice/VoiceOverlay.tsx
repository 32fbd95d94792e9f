import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useTheme } from '../../context/ThemeContext';
import type { SessionState } from '../../domain/voice/types';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useBottomInset, useSheetStyle } from '../../hooks/useScreenLayout';
import { selectVoiceSession } from '../../store/workflows/voice/slice';
import { closeVoiceAssistant } from '../../store/workflows/voice/thunks';
import { spacing } from '../../theme/metrics';
import { CaneMenu } from './CaneMenu';
import { Conversation } from './Conversation';
import { VoiceControls } from './VoiceControls';

function getTitleKey({ menu, trigger }: SessionState) {
  if (menu)
    return trigger === 'headset'
      ? 'voice.menu.headsetTitle'
      : 'voice.menu.title';
  return trigger === 'dictation' ? 'voice.dictationTitle' : 'voice.title';
}

export function VoiceOverlay() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isLargeText } = useAccessibility();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectVoiceSession);
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomInset();
  const sheetStyle = useSheetStyle();
  const closeOverlay = useCallback(
    () => dispatch(closeVoiceAssistant()),
    [dispatch]
  );

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        closeOverlay();
        return true;
      }
    );
    return () => subscription.remove();
  }, [closeOverlay]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScreenFrame surface="scrim" onBack={closeOverlay}>
        <View
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={closeOverlay}
          style={[styles.dismissArea, { minHeight: insets.top + spacing.sm }]}
        />
        <View
          style={[
            styles.sheet,
            sheetStyle,
            { backgroundColor: colors.hero, paddingBottom },
          ]}
        >
          <View style={styles.header}>
            <ScreenHeading
              variant={isLargeText ? 'secondary' : 'body'}
              color="onHeroSecondary"
              style={styles.title}
            >
              {t(getTitleKey(session))}
            </ScreenHeading>
            <IconButton
              icon={X}
              label={t('common.close')}
              variant="hero"
              onPress={closeOverlay}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            tabIndex={0}
            contentContainerStyle={styles.content}
          >
            {session.status === 'menu' && session.menu ? (
              <CaneMenu
                menu={session.menu}
                answer={session.answer}
                trigger={session.trigger}
              />
            ) : (
              <Conversation session={session} />
            )}
          </ScrollView>
          <View style={styles.footer}>
            <VoiceControls status={session.status} />
          </View>
        </View>
      </ScreenFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  dismissArea: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    minHeight: '74%',
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { paddingHorizontal: spacing.lg },
});
