import type { Place } from '@shoreline/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Globe from 'lucide-react-native/icons/globe';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { IconButtonProps } from '../../components/IconButton';
import { FilledBookmarkIcon } from '../../components/icons/customIcons';
import { Touchable } from '../../components/Touchable';
import { useAccessibility } from '../../context/AccessibilityContext';
import { useTheme } from '../../context/ThemeContext';
import { formatContact } from '../../domain/places/formatPlaces';
import { useAppDispatch } from '../../hooks/store';
import { usePlaceDetails } from '../../hooks/store/usePlaceDetails';
import { useSavePlace } from '../../hooks/store/useSavePlace';
import { useOverlays } from '../../hooks/useOverlays';
import { openContact } from '../../store/features/placeDetails/thunks';
import { sharePlace } from '../../store/features/savedPlaces/thunks';
import { radii, spacing, targets } from '../../theme/metrics';

export const CONTACTS = [
  { type: 'phone', icon: Phone },
  { type: 'website', icon: Globe },
] as const;

function ActionTile({
  icon,
  label,
  hint,
  onPress,
}: Omit<IconButtonProps, 'variant' | 'isDisabled'>) {
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useAccessibility();
  return (
    <Touchable
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={[
        styles.tile,
        isNarrow && styles.halfTile,
        isLargeText && styles.fullTile,
        { backgroundColor: colors.primaryTint },
      ]}
    >
      <Icon icon={icon} color="primary" isScaled />
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

export function PlaceActions({ place }: { place: Place }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useOverlays();
  const { details } = usePlaceDetails(place);
  const { isSaved, onSave } = useSavePlace(place);

  function showFailure(message: string | null): void {
    if (message) showSnackbar({ message });
  }

  return (
    <View style={styles.row}>
      {CONTACTS.map(({ type, icon }) => {
        const value = details?.[type];
        return value ? (
          <ActionTile
            key={type}
            icon={icon}
            label={t(`place.actions.${type}`)}
            hint={formatContact(type, value)}
            onPress={() =>
              void dispatch(openContact(type, value)).then(showFailure)
            }
          />
        ) : null;
      })}
      <ActionTile
        icon={isSaved ? FilledBookmarkIcon : Bookmark}
        label={t(isSaved ? 'navigate.home.saved' : 'common.save')}
        onPress={onSave}
      />
      <ActionTile
        icon={Share}
        label={t('saved.actions.share')}
        onPress={() =>
          void dispatch(sharePlace(place)).catch(() =>
            showFailure(t('saved.shareFailed'))
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '20%',
    minHeight: targets.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radii.control,
  },
  halfTile: { flexBasis: '40%', flexDirection: 'row', gap: spacing.sm },
  fullTile: { flexBasis: '100%' },
});
