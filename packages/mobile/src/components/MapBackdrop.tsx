import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { usePlatform } from '../context/PlatformContext';
import type { MapViewProps } from '../platform/map/types';

/** What a screen draws on its map. The layout supplies the insets. */
export type MapContent = Omit<MapViewProps, 'insets'>;

interface MapBackdropProps extends MapViewProps {
  style: StyleProp<ViewStyle>;
}

/** The platform's map as decoration behind other views. */
export function MapBackdrop({ style, ...mapProps }: MapBackdropProps) {
  const { MapView } = usePlatform();
  return (
    <View aria-hidden style={[styles.backdrop, style]}>
      <MapView {...mapProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
