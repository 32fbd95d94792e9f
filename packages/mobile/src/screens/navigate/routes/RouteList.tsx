import type { Route } from '@shoreline/shared';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useGlobalAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/metrics';
import { RouteCard } from './RouteCard';

export function RouteList({
  routes,
  selectedIndex,
}: {
  routes: Route[];
  selectedIndex: number;
}) {
  const { t } = useTranslation();
  const countText = t('navigate.routes.count', { count: routes.length });
  // Not repeated on return from Steps.
  useGlobalAnnouncement(countText);

  return (
    <>
      <View role="radiogroup" aria-label={countText} style={styles.cards}>
        {routes.map((route, index) => (
          // Keyed by index, so that a reload does not remove the focused card.
          <RouteCard
            key={index}
            route={route}
            index={index}
            isSelected={index === selectedIndex}
          />
        ))}
      </View>
      <AppText variant="secondary" style={styles.remark}>
        {t('navigate.routes.mappedRemark')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm },
  remark: { paddingHorizontal: spacing.xs },
});
