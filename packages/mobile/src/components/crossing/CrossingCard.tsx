import {
  capitalizeText,
  formatFeatureSentence,
  listCrossingDetails,
  type CrossingFeature,
  type CrossingTopic,
  type FormatContext,
} from '@shoreline/shared';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Grip from 'lucide-react-native/icons/grip';
import Info from 'lucide-react-native/icons/info';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Rows2 from 'lucide-react-native/icons/rows-2';
import SeparatorHorizontal from 'lucide-react-native/icons/separator-horizontal';
import { StyleSheet, View } from 'react-native';
import { useAccessibility } from '../../context/AccessibilityContext';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon, type IconComponent } from '../Icon';
import {
  CONTROL_ICONS,
  FEATURE_ICONS,
  TRANSIT_MODE_ICONS,
} from '../icons/routeIcons';
import { CrossingDiagram } from './CrossingDiagram';

function getTopicIcon(
  topic: CrossingTopic,
  { control, trafficSide }: CrossingFeature
): IconComponent {
  return {
    name: Info,
    control: CONTROL_ICONS[control],
    island: SeparatorHorizontal,
    tramTracks: TRANSIT_MODE_ICONS.tram,
    bicycles: FEATURE_ICONS.cycleway_crossing,
    signalJunction: CONTROL_ICONS.signal,
    pushButton: CircleDot,
    curb: FEATURE_ICONS.flush_curb,
    tactilePaving: Grip,
    lanes: Rows2,
    width: MoveVertical,
    traffic: trafficSide === 'left' ? ArrowRight : ArrowLeft,
  }[topic];
}

function DetailItem({ icon, text }: { icon: IconComponent; text: string }) {
  const { isNarrow } = useAccessibility();
  return (
    <View style={styles.item}>
      {!isNarrow && <Icon icon={icon} size={22} color="primary" isScaled />}
      <AppText variant="label">{capitalizeText(text)}</AppText>
    </View>
  );
}

/** A diagram and a list of everything that is mapped about a crossing. The screen shows the street's name. */
export function CrossingCard({
  crossing,
  format,
}: {
  crossing: CrossingFeature;
  format: FormatContext;
}) {
  const { isLargeText } = useAccessibility();
  const context: FormatContext = { ...format, verbosity: 'detailed' };
  const details = listCrossingDetails(crossing, context).filter(
    ({ topic }) => topic !== 'name'
  );
  const sentence = formatFeatureSentence(crossing, null, context);
  const notice = details.length === 0 && format.t('navigate.noCrossingDetails');

  return (
    <Card
      spokenLabel={notice ? `${sentence} ${notice}` : sentence}
      style={[styles.card, isLargeText && styles.textFirst]}
    >
      <CrossingDiagram crossing={crossing} />
      <View style={styles.details}>
        {notice && <DetailItem icon={Info} text={notice} />}
        {details.map(({ topic, text }) => (
          <DetailItem
            key={text}
            icon={getTopicIcon(topic, crossing)}
            text={text}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  textFirst: { flexDirection: 'column-reverse' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.lg,
    paddingLeft: spacing.lg,
  },
  item: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
});
