import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { ScreenCoveredContext } from '../../context/ScreenCoveredContext';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { MapSheetScreen } from '../MapSheetScreen';
import { Screen } from '../Screen';
import { openSecondScreen, pressButton, renderScreen } from './renderScreen';

describe('Screen', () => {
  const content = (
    <Screen header="large" title="Saved">
      <Button label="Open" onPress={openSecondScreen} />
    </Screen>
  );

  it('moves focus to its heading on entry', () => {
    const { getFocusedName } = renderScreen(content);

    expect(getFocusedName()).toBe('Saved');
  });

  it('returns focus to the control that opened the next screen', () => {
    const { getFocusedName } = renderScreen(content);

    pressButton('Open');
    pressButton('Back');

    expect(getFocusedName()).toBe('Open');
  });

  it('goes back on the escape gesture', () => {
    renderScreen(content);
    pressButton('Open');

    fireEvent(screen.getByText('Second screen'), 'accessibilityEscape');

    expect(screen.getByRole('heading')).toHaveTextContent('Saved');
  });
});

describe('a covered Screen', () => {
  const content = (
    <ScreenCoveredContext value>
      <Screen title="Transit">
        <Banner title="Offline" isAnnounced />
      </Screen>
    </ScreenCoveredContext>
  );

  it('does not move focus', () => {
    const { platform } = renderScreen(content);

    expect(platform.screenReader.moveFocus).not.toHaveBeenCalled();
  });

  it('does not announce', () => {
    expect(renderScreen(content).getAnnouncements()).toEqual([]);
  });
});

describe('MapSheetScreen', () => {
  const content = (
    <MapSheetScreen
      map={{
        focusPoints: [],
        lines: [],
        userLocation: null,
        headingDeg: null,
        markers: [],
      }}
    >
      <AppText>412 Alder Street</AppText>
    </MapSheetScreen>
  );

  it('expands on a tap of its handle', () => {
    renderScreen(content);

    pressButton('Hide map');

    expect(screen.getByRole('button', { name: 'Show map' })).toBeOnTheScreen();
  });

  it.each([{ isScreenReaderEnabled: true }, { fontScale: 2 }])(
    'has no handle with %j',
    settings => {
      renderScreen(content, settings);

      expect(screen.getByText('412 Alder Street')).toBeVisible();
      expect(screen.queryByRole('button')).toBeNull();
    }
  );
});

describe('AppText', () => {
  it('applies a new system text size when the window dimensions change', () => {
    const { platform } = renderScreen(<AppText>Body</AppText>);

    platform.deviceInfo.setFontScale(1.5);
    act(() =>
      Dimensions.set({
        window: { ...Dimensions.get('window'), fontScale: 1.5 },
      })
    );

    expect(screen.getByText('Body')).toHaveStyle({ fontSize: 27 });
  });
});
