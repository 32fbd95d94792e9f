import mitt from 'mitt';
import { Linking, Share } from 'react-native';
import NativeAccessibilityButton from '../../../specs/NativeAccessibilityButton';
import type { Links, Unsubscribe } from '../system';

const VOICE_URL_PATTERN = /^shoreline:\/\/voice\/?(\?.*)?$/i;
const GEO_URL_PATTERN = /^geo:/i;

/** The app subscribes after it has loaded its state, which can be after the launch URL arrives. */
function createBufferedEmitter<Value = void>() {
  const events = mitt<{ value: Value }>();
  let pendingValues: Value[] = [];

  function emitValue(value: Value): void {
    pendingValues = events.all.get('value')?.length ? [] : [value];
    events.emit('value', value);
  }

  function addListener(listener: (value: Value) => void): Unsubscribe {
    events.on('value', listener);
    // The deferral lets the subscriber finish starting.
    void Promise.resolve().then(() => pendingValues.forEach(emitValue));
    return () => events.off('value', listener);
  }

  return { emitValue, addListener };
}

export function createLinks(): Links {
  const voiceShortcuts = createBufferedEmitter();
  const geoLinks = createBufferedEmitter<string>();

  function handleUrl(url: string | null): void {
    if (url && VOICE_URL_PATTERN.test(url)) voiceShortcuts.emitValue();
    if (url && GEO_URL_PATTERN.test(url)) geoLinks.emitValue(url);
  }

  void Linking.getInitialURL().then(handleUrl);
  Linking.addEventListener('url', ({ url }) => handleUrl(url));
  NativeAccessibilityButton?.onPress(() => voiceShortcuts.emitValue());

  return {
    onVoiceShortcut: voiceShortcuts.addListener,
    onGeoLink: geoLinks.addListener,
    openUrl: url => Linking.openURL(url),
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
