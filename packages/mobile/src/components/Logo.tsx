import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LIGHT_THEME } from '../theme/themes';

/** The logo has the same colors in both themes. */
const { accent, hero } = LIGHT_THEME.colors;

export function Logo({ size = 48 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={accent} />
        <Path
          d="M26 72H56a12 12 0 0 0 0-24H40a12 12 0 0 1 0-24H52"
          fill="none"
          stroke={hero}
          strokeWidth={11}
          strokeLinecap="round"
        />
        <Circle cx={70} cy={24} r={7.5} fill={hero} />
      </Svg>
    </View>
  );
}
