import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/store';
import { selectLiveRegionUtterance } from '../../store/core/speech/slice';
import { AppText } from '../AppText';

/** Exposes guidance text to TalkBack and braille displays on Android. */
export function SpeechLiveRegion() {
  const utterance = useAppSelector(selectLiveRegionUtterance);
  return (
    <View aria-live="assertive" collapsable={false} style={styles.region}>
      {/* The key remounts the text, so that a repeated sentence is announced again. */}
      {utterance && <AppText key={utterance.id}>{utterance.text}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack ignores a view that has no size.
  region: {
    position: 'absolute',
    bottom: 0,
    width: 1,
    height: 1,
    overflow: 'hidden',
  },
});
