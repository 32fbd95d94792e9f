// Tactile paving, with a route in raised yellow dots.

import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/themes';

const CELL_SIZE = 32;
const GRID = [
  '............',
  '.........D..',
  '.........R..',
  '....RRRRRR..',
  '....R.......',
  'RRRRR.......',
  '............',
];
const DOTS_BY_SYMBOL: Record<string, { radius: number; color: ColorName }> = {
  '.': { radius: 5, color: 'heroFill' },
  R: { radius: 9, color: 'accent' },
  D: { radius: 15, color: 'onHero' },
};
const WIDTH = GRID[0].length * CELL_SIZE;
const HEIGHT = GRID.length * CELL_SIZE;

export function WelcomeArtwork() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        {GRID.flatMap((row, rowIndex) =>
          [...row].map((symbol, columnIndex) => (
            <Circle
              key={`${rowIndex}/${columnIndex}`}
              cx={(columnIndex + 0.5) * CELL_SIZE}
              cy={(rowIndex + 0.5) * CELL_SIZE}
              r={DOTS_BY_SYMBOL[symbol].radius}
              fill={colors[DOTS_BY_SYMBOL[symbol].color]}
            />
          ))
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // It fills the height that remains after the text.
  artwork: {
    flexGrow: 1,
    minHeight: HEIGHT / 2,
    maxHeight: HEIGHT + spacing.xxl,
    marginHorizontal: -spacing.lg,
  },
});
