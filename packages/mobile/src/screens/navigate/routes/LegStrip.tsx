import { formatWrittenDuration, type Leg } from '@shoreline/shared';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/ChipRow';
import { Icon } from '../../../components/Icon';
import { LineBadge } from '../../../components/LineBadge';
import { spacing } from '../../../theme/metrics';

function LegSummary({ leg }: { leg: Leg }) {
  const { t } = useTranslation();
  if (leg.type === 'ride') {
    return (
      <View style={styles.badge}>
        <LineBadge line={leg.trip.line} color={leg.trip.color} size="small" />
      </View>
    );
  }
  return (
    <>
      <Icon icon={Footprints} size={18} isScaled />
      <AppText variant="label">
        {formatWrittenDuration(leg.route.durationSec, t)}
      </AppText>
    </>
  );
}

/** The walks and lines of a journey, in order. */
export function LegStrip({ legs }: { legs: Leg[] }) {
  return (
    <ChipRow>
      {legs.map((leg, index) => (
        <View key={index} style={styles.leg}>
          {index > 0 && (
            <Icon
              icon={ChevronRight}
              size={16}
              color="textSecondary"
              isScaled
            />
          )}
          <LegSummary leg={leg} />
        </View>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  leg: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  badge: { flexShrink: 1 },
});
