// Icons that Lucide lacks, drawn on its 24-point grid.

import Bookmark from 'lucide-react-native/icons/bookmark';
import Svg, { Path } from 'react-native-svg';
import type { GlyphProps, IconComponent } from '../Icon';

function createIcon(pathData: string): IconComponent {
  return function CustomIcon({
    size = 24,
    color,
    strokeWidth = 2,
  }: GlyphProps) {
    return (
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={pathData}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    );
  };
}

export const CaneIcon = createIcon(
  'M6.3 18 15 8M14 7l3.7-4.2a1.4 1.4 0 0 1 2.1 1.9L16.1 8.9ZM3 19.5a2 2 0 1 0 4 0a2 2 0 1 0-4 0'
);

export const StairsIcon = createIcon('M3 20h4.5v-5H12v-5h4.5V5H21');

export const EscalatorIcon = createIcon(
  'M4.5 20H9l9-10h1.5a2.5 2.5 0 0 0 0-5H15L6 15H4.5a2.5 2.5 0 0 0 0 5'
);

export const CrossingIcon = createIcon(
  'M6 5 3 19M10 5 9 19M14 5l1 14M18 5l3 14'
);

export const FlushCurbIcon = createIcon('M2 18h20M12 18v3M12 4v9M8 9l4 4 4-4');

export const UnderpassIcon = createIcon(
  'M2 5h20M3 5v15h4v-6a5 5 0 0 1 10 0v6h4V5'
);

export const TrafficLightIcon = createIcon(
  'M10 2h4a3 3 0 0 1 3 3v14a3 3 0 0 1-3 3h-4a3 3 0 0 1-3-3V5a3 3 0 0 1 3-3M12 6.5v1M12 11.5v1M12 16.5v1M4 7h3M17 7h3M4 13h3M17 13h3'
);

export function FilledBookmarkIcon(props: GlyphProps) {
  return <Bookmark {...props} fill={props.color} />;
}
