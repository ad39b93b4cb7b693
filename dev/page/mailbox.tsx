/** @jsxImportSource preact */
import { findLinks } from '@pressrow/contract/find-links';
import { textRuns } from '@pressrow/contract/text-runs';
import type { VNode } from 'preact';
import { usePolledJson } from './hooks';
import { MAILS_PATH, type DevMail } from './page-api';

export function Mailbox(): VNode {
  const mails = usePolledJson<DevMail[]>(MAILS_PATH) ?? [];
  return (
    <section>
      <h2>Mailbox</h2>
      {mails.length === 0 && <p>Invites and sign-in links arrive here.</p>}
      {mails.map(({ id, to, subject, text }) => (
        <details key={id}>
          <summary>
            {subject} <small>{to}</small>
          </summary>
          <pre>
            {textRuns(text, findLinks(text)).map(run =>
              run.isLink ? (
                <a href={run.text} target="_blank">
                  {run.text}
                </a>
              ) : (
                run.text
              ),
            )}
          </pre>
        </details>
      ))}
    </section>
  );
}
