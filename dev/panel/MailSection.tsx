import { type ReactNode, useEffect, useState } from 'react';

import { SERVER_URL } from '../preview/server-url';
import type { ReceivedMail } from '../server/inbox';

const POLL_INTERVAL_MS = 2000;

async function fetchMail(): Promise<ReceivedMail[]> {
  return (await (await fetch(`${SERVER_URL}/dev/mail`)).json()) as ReceivedMail[];
}

export function MailSection(): ReactNode {
  const [messages, setMessages] = useState<ReceivedMail[]>([]);
  useEffect(() => {
    const refreshMessages = (): void => void fetchMail().then(setMessages, () => undefined);
    refreshMessages();
    const timer = setInterval(refreshMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h3>Sent mail</h3>
      {messages.length === 0 && <p>None yet.</p>}
      {messages.map((message, index) => (
        <p key={index}>
          <b>{message.subject}</b>
          <br />
          {message.to}
        </p>
      ))}
    </section>
  );
}
