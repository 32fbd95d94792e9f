import { act, fireEvent, screen } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { Platform } from 'react-native';
import { useOverlays } from '../../hooks/useOverlays';
import { Button } from '../Button';
import { Screen } from '../Screen';
import {
  advanceTimers,
  openSecondScreen,
  pressButton,
  renderScreen,
} from './renderScreen';

function OverlayButtons({ onAction }: { onAction: () => void }) {
  const { showActionMenu, showConfirmDialog, showSnackbar } = useOverlays();
  return (
    <Screen header="large" title="Saved">
      <Button
        label="Dialog"
        onPress={() =>
          showConfirmDialog({
            title: 'End guidance?',
            confirmLabel: 'End',
            onConfirm: onAction,
          })
        }
      />
      <Button
        label="Menu"
        onPress={() =>
          showActionMenu({
            title: 'Home',
            actions: [
              { label: 'Rename', icon: Pencil, onPress: openSecondScreen },
            ],
          })
        }
      />
      <Button
        label="Snackbar"
        onPress={() =>
          showSnackbar({
            message: 'Home deleted',
            undo: { label: 'Undo', spokenLabel: 'Undo', onPress: onAction },
          })
        }
      />
    </Screen>
  );
}

function openOverlay(buttonName: string, isScreenReaderEnabled = false) {
  const onAction = jest.fn();
  const view = renderScreen(<OverlayButtons onAction={onAction} />, {
    isScreenReaderEnabled,
  });
  pressButton(buttonName);
  return { ...view, onAction };
}

describe('showConfirmDialog', () => {
  it('moves focus to the title', () => {
    expect(openOverlay('Dialog').getFocusedName()).toBe('End guidance?');
  });

  it('hides the screen behind it from the accessibility tree', () => {
    openOverlay('Dialog');

    expect(screen.queryByRole('button', { name: 'Dialog' })).toBeNull();
  });

  it.each([
    ['End', 1],
    ['Cancel', 0],
  ])(
    'after %s has called onConfirm %d times',
    (buttonName, expectedCallCount) => {
      const { onAction } = openOverlay('Dialog');

      pressButton(buttonName);

      expect(onAction).toHaveBeenCalledTimes(expectedCallCount);
    }
  );

  it.each([Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose'])(
    'closes on %s',
    eventName => {
      openOverlay('Dialog');

      fireEvent(screen.getByText('End guidance?'), eventName);

      expect(screen.queryByText('End guidance?')).toBeNull();
    }
  );

  it('returns focus to the control that opened it', () => {
    const { getFocusedName } = openOverlay('Dialog');

    pressButton('Cancel');

    expect(getFocusedName()).toBe('Dialog');
  });
});

describe('showActionMenu', () => {
  it('leaves focus on the screen that an action opens', () => {
    const { getFocusedName } = openOverlay('Menu');

    pressButton('Rename');

    expect(getFocusedName()).toBe('Second screen');
  });
});

describe('showSnackbar', () => {
  it('announces each call, also with the same message', () => {
    const { getAnnouncements } = openOverlay('Snackbar');

    pressButton('Snackbar');

    expect(getAnnouncements()).toEqual(['Home deleted', 'Home deleted']);
  });

  it('offers Undo once', () => {
    const { onAction } = openOverlay('Snackbar');

    pressButton('Undo');

    expect(onAction).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('does not offer Undo on another screen or after the return from it', () => {
    openOverlay('Snackbar', true);

    act(openSecondScreen);
    expect(screen.queryByText('Undo')).toBeNull();
    pressButton('Back');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('closes after 10 s', () => {
    openOverlay('Snackbar');

    advanceTimers(10_000);

    expect(screen.queryByText('Home deleted')).toBeNull();
  });

  it('still offers Undo after 60 s with a screen reader', () => {
    openOverlay('Snackbar', true);

    advanceTimers(60_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
  });
});
