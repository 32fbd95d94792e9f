import { useIsFocused } from '@react-navigation/native';
import type { FormatContext, LocationDescription } from '@shoreline/shared';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import {
  LocationNotice,
  useHasLocation,
} from '../../../components/connected/LocationNotice';
import { IconButton } from '../../../components/IconButton';
import { ScreenHeading } from '../../../components/ScreenHeading';
import { joinSpokenParts, SpokenGroup } from '../../../components/SpokenGroup';
import { useAccessibility } from '../../../context/AccessibilityContext';
import { formatSurroundings } from '../../../domain/location/formatSurroundings';
import { useAppDispatch, useFormatContext } from '../../../hooks/store';
import { useDeferredAnnouncement } from '../../../hooks/useAnnouncement';
import { useOverlays } from '../../../hooks/useOverlays';
import { shareCurrentLocation } from '../../../store/features/address/shareCurrentLocation';
import { speakCurrentLocation } from '../../../store/features/address/thunks';
import { narrateHome } from '../../../store/features/firstUse/thunks';
import { spacing, targets } from '../../../theme/metrics';
import { useUserMarker } from '../useUserMarker';
import { useCurrentAddress, type AddressStatus } from './useCurrentAddress';

interface AddressText {
  /** Null when `title` is not an address. */
  caption: string | null;
  title: string;
  message: string;
}

function formatAddressText(
  status: AddressStatus,
  description: LocationDescription | null,
  headingDeg: number | null,
  context: FormatContext
): AddressText {
  const { t } = context;
  if (status === 'current') {
    return {
      caption: t('navigate.home.near'),
      title: description?.address ?? '',
      message: formatSurroundings(
        description?.crossStreets ?? [],
        headingDeg,
        context
      ),
    };
  }
  return {
    caption: description && t('navigate.home.lastKnown'),
    title:
      description?.address ?? t(`navigate.home.addressStatus.${status}.title`),
    message: t(`navigate.home.addressStatus.${status}.message`),
  };
}

/** Announces the first non-null `text` of each visit to the screen, and none of its later changes. */
function useEntryAnnouncement(text: string | null): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [entryText, setEntryText] = useState<string | null>(null);
  const nextEntryText = isFocused ? (entryText ?? text) : null;
  if (nextEntryText !== entryText) setEntryText(nextEntryText);
  useDeferredAnnouncement(entryText);
  useEffect(() => {
    if (entryText) dispatch(narrateHome(entryText));
  }, [dispatch, entryText]);
}

function AddressButton({
  status,
  onRetry,
}: {
  status: AddressStatus;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return status === 'failed' || status === 'offline' ? (
    <IconButton icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
  ) : (
    <IconButton
      icon={Volume2}
      label={t('navigate.home.sayAddress')}
      onPress={() => void dispatch(speakCurrentLocation())}
    />
  );
}

function ShareLocationButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useOverlays();

  async function shareLocation(): Promise<void> {
    const message = await dispatch(shareCurrentLocation());
    if (message) showSnackbar({ message });
  }

  return (
    <IconButton
      icon={Share}
      label={t('place.sharing.shareLocation')}
      onPress={() => void shareLocation()}
    />
  );
}

export function CurrentAddress() {
  const context = useFormatContext();
  const { isLargeText } = useAccessibility();
  const hasLocation = useHasLocation();
  const { headingDeg } = useUserMarker();
  const { status, description, reloadAddress } = useCurrentAddress();
  const { caption, title, message } = formatAddressText(
    status,
    description,
    headingDeg,
    context
  );
  const spokenText = joinSpokenParts([
    caption ? `${caption} ${title}` : title,
    message,
  ]);
  const isSettled = status !== 'loading' && status !== 'no_signal';
  useEntryAnnouncement(hasLocation && isSettled ? spokenText : null);

  const heading = context.t('navigate.home.heading');
  return (
    <View style={!hasLocation && styles.spaced}>
      {/* The heading omits the address, which the announcement would otherwise repeat. */}
      <ScreenHeading
        variant={hasLocation ? 'secondary' : 'title'}
        aria-label={heading}
        style={hasLocation && !isLargeText && styles.besideButton}
      >
        {hasLocation && caption ? caption : heading}
      </ScreenHeading>
      <LocationNotice isCompact />
      {hasLocation && (
        <>
          <SpokenGroup label={spokenText}>
            <AppText
              variant="title"
              style={!isLargeText && styles.besideButton}
            >
              {title}
            </AppText>
            <AppText variant="secondary">{message}</AppText>
          </SpokenGroup>
          <View
            style={[
              styles.buttons,
              isLargeText ? styles.belowText : styles.inCorner,
            ]}
          >
            <AddressButton status={status} onRetry={reloadAddress} />
            <ShareLocationButton />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: spacing.md },
  besideButton: { paddingRight: 2 * (targets.minimum + spacing.sm) },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  inCorner: { position: 'absolute', top: 0, right: 0 },
  belowText: { marginTop: spacing.sm },
});
