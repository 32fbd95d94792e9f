import { useNavigation } from '@react-navigation/native';
import { formatWrittenDistance } from '@shoreline/shared';
import { CrossingIcon } from '../../components/icons/customIcons';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useAccessibility } from '../../context/AccessibilityContext';
import {
  formatApproach,
  formatApproachTitle,
  listLayoutDetails,
} from '../../domain/explore/formatIntersection';
import type { Approach } from '../../domain/explore/intersections';
import { useFormatContext } from '../../hooks/store';

export function NextIntersectionRow({
  approach,
  headingDeg,
}: {
  approach: Approach;
  headingDeg: number | null;
}) {
  const format = useFormatContext();
  const navigation = useNavigation();
  const { isLargeText } = useAccessibility();
  const details = listLayoutDetails(approach, format.t);
  const linkProps = details.length > 0 && {
    hasChevron: true,
    hint: format.t('explore.intersection.hint'),
    onPress: () =>
      navigation.navigate('Intersection', { approach, headingDeg }),
  };

  return (
    <ListRow
      leading={!isLargeText && <IconTile icon={CrossingIcon} tone="accent" />}
      title={formatApproachTitle(approach, format, formatWrittenDistance)}
      subtitle={details.join(' · ')}
      spokenLabel={formatApproach(approach, format)}
      {...linkProps}
    />
  );
}
