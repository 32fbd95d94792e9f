import { selectIsSignedIn } from '@shoreline/mobile/src/store/core/session/slice';
import { subscriptionStatusSchema } from '@shoreline/shared';
import { useEffect, useState } from 'react';
import type { InboxMessage } from '../../api/mailInbox';
import { TEST_LOGINS, TEST_PASSWORD } from '../../api/testLogins';
import type { Simulator } from '../createSimulator';
import { devApi } from '../devApi';
import { Section } from './fields';

const MAIL_POLL_INTERVAL_MS = 2000;

function useLatestCodeMessage(): InboxMessage | undefined {
  const [messages, setMessages] = useState<InboxMessage[]>([]);

  useEffect(() => {
    const timer = setInterval(async () => {
      const { data } = await devApi.get<{ messages: InboxMessage[] }>('/mail');
      setMessages(data.messages);
    }, MAIL_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return messages.find(message => message.code);
}

export function AccountSection({ runtime, setSubscription }: Simulator) {
  const message = useLatestCodeMessage();
  return (
    <Section title="Logins and subscription status">
      <p>
        {TEST_LOGINS.map(login => login.email).join(' or ')}, with password{' '}
        {TEST_PASSWORD}
      </p>
      <p>
        Last mailed code:{' '}
        {message ? `${message.code} to ${message.to}` : 'none'}
      </p>
      <fieldset
        className="buttons"
        disabled={!selectIsSignedIn(runtime.store.getState())}
      >
        {subscriptionStatusSchema.options.map(status => (
          <button key={status} onClick={() => setSubscription(status)}>
            {status}
          </button>
        ))}
      </fieldset>
    </Section>
  );
}
