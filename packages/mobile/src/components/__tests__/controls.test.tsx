import { fireEvent, screen } from '@testing-library/react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { ListRow } from '../ListRow';
import { OfflineBanner } from '../OfflineBanner';
import { SegmentedControl } from '../SegmentedControl';
import { StepperSlider } from '../StepperSlider';
import { SwitchRow } from '../SwitchRow';
import { TextField } from '../TextField';
import { pressButton, renderScreen } from './renderScreen';

const handler = jest.fn();

beforeEach(() => handler.mockClear());

function performAction(role: string, actionName: string): void {
  fireEvent(screen.getByRole(role), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('Button', () => {
  it('ignores a press while loading', () => {
    renderScreen(<Button label="Sign in" isLoading onPress={handler} />);

    pressButton('Sign in');

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('ListRow', () => {
  const row = (
    <ListRow
      title="Juniper Café"
      subtitle="Café · 25 meters"
      onPress={() => {}}
      actions={[{ label: 'Save', icon: Bookmark, onPress: handler }]}
    />
  );

  it('is one focus stop with a screen reader', () => {
    renderScreen(row, { isScreenReaderEnabled: true });

    expect(screen.getByRole('button')).toHaveAccessibleName(
      'Juniper Café, Café, 25 meters'
    );
  });

  it('offers a trailing button as an accessibility action', () => {
    renderScreen(row, { isScreenReaderEnabled: true });

    performAction('button', 'Save');

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('names the row in the label of a trailing button', () => {
    renderScreen(row);

    pressButton('Save, Juniper Café');

    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('StepperSlider', () => {
  function renderSlider(value: number): void {
    renderScreen(
      <StepperSlider
        label="Rate"
        value={value}
        valueText={`${value}×`}
        min={0.5}
        max={2}
        step={0.1}
        onChange={handler}
      />
    );
  }

  it('steps from 1.1 to exactly 1.2', () => {
    renderSlider(1.1);

    pressButton('Increase Rate');

    expect(handler).toHaveBeenCalledWith(1.2);
  });

  it('steps down on the decrement gesture', () => {
    renderSlider(2);

    performAction('adjustable', 'decrement');

    expect(handler).toHaveBeenCalledWith(1.9);
  });

  it('does not exceed max', () => {
    renderSlider(2);

    performAction('adjustable', 'increment');

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('SwitchRow', () => {
  it('turns off when pressed while checked', () => {
    renderScreen(<SwitchRow title="Avoid stairs" isOn onChange={handler} />);

    fireEvent.press(screen.getByRole('switch', { checked: true }));

    expect(handler).toHaveBeenCalledWith(false);
  });
});

describe('SegmentedControl', () => {
  it('marks only the selected option as checked', () => {
    const options = [
      { value: 'metric', label: 'Meters' },
      { value: 'imperial', label: 'Feet' },
    ];

    renderScreen(
      <SegmentedControl
        label="Units"
        options={options}
        value="imperial"
        onChange={handler}
      />
    );

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Feet'
    );
  });
});

describe('TextField', () => {
  it('announces its error', () => {
    const { getAnnouncements } = renderScreen(
      <TextField label="Code" error="That code is not right." />
    );

    expect(getAnnouncements()).toEqual(['Code: That code is not right.']);
  });

  it('masks a password until it is revealed', () => {
    renderScreen(<TextField label="Password" isPassword />);
    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      true
    );

    pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false
    );
  });
});

describe('FormTextField', () => {
  function InvalidForm({ errorType }: { errorType: string }) {
    const { control, setError } = useForm({ defaultValues: { email: '' } });
    useEffect(
      () => setError('email', { type: errorType, message: 'Original message' }),
      [errorType, setError]
    );
    return (
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        invalidMessage="Enter your e-mail."
      />
    );
  }

  it.each([
    ['invalid_format', 'Enter your e-mail.'],
    ['server', 'Original message'],
  ])('for an error of type %s shows "%s"', (errorType, expectedMessage) => {
    renderScreen(<InvalidForm errorType={errorType} />);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });
});

describe('OfflineBanner', () => {
  it('states the age of the results', () => {
    renderScreen(<OfflineBanner ageMs={240_000} resultKind="stops" />);

    expect(screen.getByText('Showing stops from 4 minutes ago')).toBeVisible();
  });
});
