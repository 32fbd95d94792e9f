import mitt from 'mitt';
import { Linking, Share } from 'react-native';
import NativeAccessibilityButton from '../../../specs/NativeAccessibilityButton';
import type { Links } from '../system';

const VOICE_URL_PATTERN = /^shoreline:\/\/voice\/?(\?.*)?$/i;

export function createLinks(): Links {
  const events = mitt<{ voiceShortcut: undefined }>();
  // The runtime subscribes after it has loaded its state, which can be after the launch URL arrives.
  let hasSubscribed = false;
  let isShortcutPending = false;

  function emitVoiceShortcut(): void {
    isShortcutPending = !hasSubscribed;
    events.emit('voiceShortcut');
  }

  function handleUrl(url: string | null): void {
    if (url && VOICE_URL_PATTERN.test(url)) emitVoiceShortcut();
  }

  void Linking.getInitialURL().then(handleUrl);
  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  NativeAccessibilityButton?.onPress(emitVoiceShortcut);

  return {
    onVoiceShortcut(listener) {
      events.on('voiceShortcut', listener);
      hasSubscribed = true;
      // The deferral lets the subscriber finish starting.
      if (isShortcutPending) void Promise.resolve().then(emitVoiceShortcut);
      return () => events.off('voiceShortcut', listener);
    },
    openUrl: url => Linking.openURL(url),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
