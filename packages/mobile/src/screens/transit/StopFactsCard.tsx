import type { StopFacts } from '@shoreline/shared';
import Armchair from 'lucide-react-native/icons/armchair';
import Grip from 'lucide-react-native/icons/grip';
import Hash from 'lucide-react-native/icons/hash';
import Signpost from 'lucide-react-native/icons/signpost';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import {
  formatSpokenStopFacts,
  listStopEquipment,
  listStopOrientation,
} from '../../domain/transit/formatStopFacts';
import { useFormatContext } from '../../hooks/store';
import { spacing } from '../../theme/metrics';

const EQUIPMENT_ICONS = {
  hasShelter: Umbrella,
  hasPole: Signpost,
  hasBench: Armchair,
  hasTactilePaving: Grip,
};

/** Renders nothing when no fact is mapped. */
export function StopFactsCard({ facts = {} }: { facts?: StopFacts }) {
  const format = useFormatContext();
  const spokenLabel = formatSpokenStopFacts(facts, format);
  if (!spokenLabel) return null;
  const { code } = facts;
  const equipment = listStopEquipment(facts, format);
  const orientation = listStopOrientation(facts, format).join(' ');

  return (
    <Card spokenLabel={spokenLabel} style={styles.card}>
      {equipment.length > 0 || code ? (
        <ChipRow>
          {equipment.map(({ name, isPresent, text }) => (
            <Chip
              key={name}
              icon={EQUIPMENT_ICONS[name]}
              tone={isPresent ? 'primary' : 'neutral'}
              label={text}
            />
          ))}
          {code ? (
            <Chip
              icon={Hash}
              label={format.t('transit.facts.code', { code })}
            />
          ) : null}
        </ChipRow>
      ) : null}
      {orientation ? (
        <AppText variant="secondary">{orientation}</AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
