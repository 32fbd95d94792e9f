import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

const WIDTH = 150;
const HEIGHT = 174;

/** `hasWaves` adds the arcs that mark a live radio link. */
export function CaneIllustration({ hasWaves }: { hasWaves: boolean }) {
  const { colors } = useTheme();
  return (
    <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <G transform="translate(110 13) rotate(31)">
        <Rect x={-6} y={70} width={12} height={100} fill={colors.onHero} />
        <Rect x={-6} y={162} width={12} height={34} fill={colors.caneTip} />
        <Rect x={-11} width={22} height={82} rx={11} fill={colors.accent} />
        <Circle cy={40} r={5} fill={colors.hero} />
      </G>
      {hasWaves && (
        <Path
          d="M112 65q-3 16-15 23M129 72q-5 24-22 34"
          fill="none"
          stroke={colors.onHeroSecondary}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
