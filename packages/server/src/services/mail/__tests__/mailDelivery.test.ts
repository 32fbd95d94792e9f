import { pino } from 'pino';
import { expect, it, vi } from 'vitest';
import { createMailDelivery } from '../mailDelivery';

const MESSAGE = { to: 'user@shoreline.test', subject: 'Code', text: '111111' };

function createDelivery() {
  const sendMail = vi.fn();
  const logger = pino({ enabled: false });
  return {
    sendMail,
    deliverMail: createMailDelivery({ sendMail }, logger, [1, 1]),
  };
}

it.each([
  [{ code: 'EENVELOPE', responseCode: 451 }, 3],
  [{ code: 'ESOCKET' }, 3],
  [{ code: 'EENVELOPE', responseCode: 550 }, 1],
])(
  'sends a message that always fails with %j %i times',
  async (fields, expectedCount) => {
    const { sendMail, deliverMail } = createDelivery();
    sendMail.mockRejectedValue(Object.assign(new Error(), fields));

    await deliverMail('key', MESSAGE);

    expect(sendMail).toHaveBeenCalledTimes(expectedCount);
  }
);

it('does not retry a message that a newer one supersedes', async () => {
  const { sendMail, deliverMail } = createDelivery();
  const newerMessage = { ...MESSAGE, text: '222222' };
  sendMail.mockRejectedValueOnce({ responseCode: 451 });

  await Promise.all([
    deliverMail('key', MESSAGE),
    deliverMail('key', newerMessage),
  ]);

  expect(sendMail.mock.calls).toEqual([[MESSAGE], [newerMessage]]);
});
