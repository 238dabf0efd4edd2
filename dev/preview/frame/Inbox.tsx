import { createHttpClient } from '@services/api/httpClient';
import { useEffect, useState } from 'react';
import type { CaughtMail } from '../../mailCatcher.ts';
import './inbox.css';

const POLL_MS = 1000;
const http = createHttpClient('');

const Inbox = () => {
  const [inbox, setInbox] = useState<CaughtMail[] | null>([]);

  useEffect(() => {
    const poll = () =>
      http
        .request<CaughtMail[]>('GET', '/inbox')
        .then(setInbox, () => setInbox(null));
    const timer = setInterval(poll, POLL_MS);
    poll();
    return () => clearInterval(timer);
  }, []);

  return (
    <section className="card inbox" aria-label="Inbox" aria-live="polite">
      <h2>Inbox</h2>
      {!inbox && <p>The server has stopped. Start it with npm run dev.</p>}
      {inbox?.length === 0 && (
        <p>
          No mail yet. Sign in with any address, and its code arrives here.
          Nothing is really sent.
        </p>
      )}
      {inbox?.toReversed().map(mail => (
        <details key={`${mail.receivedAt} ${mail.to}`}>
          <summary>
            <small>
              {mail.to} · {new Date(mail.receivedAt).toLocaleTimeString()}
            </small>
            {mail.subject}
            <strong>{mail.code}</strong>
          </summary>
          <p>{mail.text}</p>
        </details>
      ))}
    </section>
  );
};

export default Inbox;
