import type { Route } from '@shoreline/shared';
import { AppText } from '../../../components/AppText';
import { SelectableCard } from '../../../components/SelectableCard';
import { listStopNotices } from '../../../domain/routes/formatRouteOptions';
import { useAppDispatch, useFormatContext } from '../../../hooks/store';
import { routeSelected } from '../../../store/features/routeOptions/slice';
import { RouteChips } from './RouteChips';
import { useRouteText } from './useRouteText';

interface RouteCardProps {
  route: Route;
  index: number;
  isSelected: boolean;
}

export function RouteCard({ route, index, isSelected }: RouteCardProps) {
  const dispatch = useAppDispatch();
  const context = useFormatContext();
  const { summary, ...text } = useRouteText(route);
  const stopNotices = listStopNotices(route, { ...context, isWritten: true });
  return (
    <SelectableCard
      {...text}
      spokenLabel={context.t('navigate.routes.numbered', {
        number: index + 1,
        summary,
      })}
      isSelected={isSelected}
      onSelect={() => dispatch(routeSelected(index))}
    >
      <RouteChips route={route} />
      {stopNotices.length > 0 && (
        <AppText variant="secondary" color="text">
          {stopNotices.join(' ')}
        </AppText>
      )}
    </SelectableCard>
  );
}
