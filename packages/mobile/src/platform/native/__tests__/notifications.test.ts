import notifee from '@notifee/react-native';
import { createNotifications } from '../notifications';
import { describeOnPlatform, getLastArguments } from './mockHelpers';

jest.mock('@notifee/react-native', () => jest.requireActual('./notifeeMock'));

async function showAlert(body: string) {
  await createNotifications().showAlert({ title: '2 stops to go', body });
  return getLastArguments(notifee.displayNotification)[0];
}

it('replaces the previous alert by reusing its id', async () => {
  const alerts = [await showAlert('Mill Lane'), await showAlert('Central')];

  expect(alerts.map(alert => alert.id)).toEqual(['alert', 'alert']);
});

it('clears the alert by its id', async () => {
  const { id } = await showAlert('Mill Lane');

  await createNotifications().clearAlert();

  expect(notifee.cancelNotification).toHaveBeenCalledWith(id);
});

describeOnPlatform('android', () => {
  it('escapes HTML in a stop name', async () => {
    expect(await showAlert('A & B <East>')).toMatchObject({
      body: 'A &amp; B &lt;East>',
    });
  });
});

describeOnPlatform('ios', () => {
  it('leaves a stop name unescaped', async () => {
    expect(await showAlert('A & B <East>')).toMatchObject({
      body: 'A & B <East>',
    });
  });

  it('marks an alert as time sensitive', async () => {
    expect(await showAlert('Central')).toMatchObject({
      ios: { interruptionLevel: 'timeSensitive' },
    });
  });
});
