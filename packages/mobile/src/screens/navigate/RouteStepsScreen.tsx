import { useFocusEffect } from '@react-navigation/native';
import type { Route } from '@shoreline/shared';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Fragment, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/RowContent';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { useAccessibility } from '../../context/AccessibilityContext';
import {
  createRoutePreview,
  formatSpokenPreviewRow,
} from '../../domain/routes/routePreview';
import {
  useAppDispatch,
  useAppSelector,
  useFormatContext,
} from '../../hooks/store';
import {
  readRouteSteps,
  selectIsReadingRouteSteps,
  stopReadingRouteSteps,
} from '../../store/features/routeOptions/readAloud';
import {
  selectRouteOptions,
  selectSelectedRoute,
} from '../../store/features/routeOptions/slice';
import { spacing } from '../../theme/metrics';
import { RouteChips } from './routes/RouteChips';
import { StaleRoutesBanner } from './routes/StaleRoutesBanner';
import { StartButton } from './routes/StartButton';
import { StepRow } from './routes/StepRow';
import { useRouteText } from './routes/useRouteText';

function RouteOverview({ route }: { route: Route }) {
  const { summary, ...text } = useRouteText(route);
  return (
    <Card spokenLabel={summary} style={styles.overview}>
      <RowContent {...text} />
      <View style={styles.chips}>
        <RouteChips route={route} hasBreakdown />
      </View>
    </Card>
  );
}

function ReadAloudButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isReading = useAppSelector(selectIsReadingRouteSteps);
  useFocusEffect(
    useCallback(() => () => dispatch(stopReadingRouteSteps()), [dispatch])
  );

  return (
    <Button
      variant="secondary"
      icon={isReading ? Square : Volume2}
      label={t(isReading ? 'navigate.steps.stop' : 'navigate.steps.readAloud')}
      onPress={() =>
        dispatch(isReading ? stopReadingRouteSteps() : readRouteSteps())
      }
    />
  );
}

export function RouteStepsScreen() {
  const context = useFormatContext();
  const { t } = context;
  const { isLargeText } = useAccessibility();
  const { destination } = useAppSelector(selectRouteOptions);
  const route = useAppSelector(selectSelectedRoute);
  if (!destination || !route)
    return <Screen title={t('navigate.steps.title')} />;

  const sections = createRoutePreview(route, destination.name, {
    ...context,
    isWritten: true,
  });
  const spokenSections = createRoutePreview(route, destination.name, context);
  const footer = (
    <>
      <StaleRoutesBanner />
      <ButtonRow>
        <ReadAloudButton />
        <StartButton route={route} />
      </ButtonRow>
    </>
  );

  // At large text the footer would follow the last step, so its parts are placed separately.
  return (
    <Screen
      title={t('navigate.steps.title')}
      footer={!isLargeText && footer}
      pinnedAction={<StartButton route={route} />}
    >
      {isLargeText && <StaleRoutesBanner />}
      {isLargeText && <ReadAloudButton />}
      <RouteOverview route={route} />
      {sections.map(({ heading, rows }, sectionIndex) => (
        <Fragment key={sectionIndex}>
          <SectionHeading spokenLabel={spokenSections[sectionIndex].heading}>
            {heading}
          </SectionHeading>
          <ListGroup>
            {rows.map((row, rowIndex) => (
              <StepRow
                key={rowIndex}
                row={row}
                spokenLabel={formatSpokenPreviewRow(
                  spokenSections[sectionIndex].rows[rowIndex],
                  context
                )}
                sectionIndex={sectionIndex}
                rowIndex={rowIndex}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 0, padding: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
