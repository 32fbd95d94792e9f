import { useNavigation } from '@react-navigation/native';
import {
  formatWrittenDistance,
  getDistanceM,
  type Coordinates,
  type TransitStop,
} from '@shoreline/shared';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/ChipRow';
import { TRANSIT_MODE_ICONS } from '../../components/icons/routeIcons';
import { LineBadge } from '../../components/LineBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import {
  formatSpokenStop,
  formatStopDirection,
} from '../../domain/transit/formatStops';
import { listMainLines } from '../../domain/transit/stops';
import { useFormatContext } from '../../hooks/store';
import { useStableList } from '../../hooks/store/useStableList';

function StopRow({ stop }: { stop: TransitStop }) {
  const navigation = useNavigation();
  const format = useFormatContext();
  const mainLines = listMainLines(stop);
  const unlistedLineCount = stop.lines.length - mainLines.length;

  return (
    <ListRow
      icon={TRANSIT_MODE_ICONS[stop.mode]}
      title={stop.name}
      subtitle={formatStopDirection(stop, format)}
      value={formatWrittenDistance(stop.distanceM, format)}
      spokenLabel={formatSpokenStop(stop, format)}
      hint={format.t('transit.stops.hint')}
      onPress={() => navigation.navigate('Departures', { stop })}
    >
      <ChipRow>
        {mainLines.map(({ line, mode, color }) => (
          <LineBadge
            key={`${mode} ${line}`}
            line={line}
            color={color}
            size="small"
          />
        ))}
        {unlistedLineCount > 0 && (
          <AppText variant="secondary">
            {format.t('transit.stops.moreLines', { count: unlistedLineCount })}
          </AppText>
        )}
      </ChipRow>
    </ListRow>
  );
}

export function StopList({
  stops,
  origin,
}: {
  stops: TransitStop[];
  origin: Coordinates;
}) {
  const stableStops = useStableList(stops, stop => stop.gtfsId);
  return (
    <ListGroup>
      {stableStops.map(stop => (
        <StopRow
          key={stop.gtfsId}
          stop={{ ...stop, distanceM: Math.round(getDistanceM(origin, stop)) }}
        />
      ))}
    </ListGroup>
  );
}
