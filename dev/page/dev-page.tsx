/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { APP_PATH } from '../preview/addresses';
import { LOGINS, PASSWORD } from '../sample/logins';
import { DeviceControls } from './device-controls';
import { DeviceFrame, type ScreenName } from './device-frame';
import { FeatureControls } from './feature-controls';
import { usePolledJson } from './hooks';
import { Mailbox } from './mailbox';
import { DESK_PATH, type Desk } from './page-api';

export function DevPage(): VNode {
  const backend = usePolledJson<Desk>(DESK_PATH);
  const [screenName, setScreenName] = useState<ScreenName>('Phone');
  return (
    <main>
      <aside>
        <h1>Pressrow</h1>
        <section>
          <h2>Test logins</h2>
          {Object.values(LOGINS).map(({ role, email }) => (
            <div key={email} class="login">
              {role} <code>{email}</code>
            </div>
          ))}
          <div class="login">
            Password <code>{PASSWORD}</code>
          </div>
        </section>
        <DeviceControls
          screenName={screenName}
          onScreenChange={setScreenName}
        />
        <Mailbox />
        {backend?.groups.map(group => (
          <FeatureControls key={group.name} {...group} />
        ))}
      </aside>
      <figure>
        <figcaption>
          <a href={APP_PATH} target="_blank">
            The app
          </a>
        </figcaption>
        <DeviceFrame screenName={screenName} />
      </figure>
      <figure class="site">
        <figcaption>
          <a href={backend?.siteUrl} target="_blank">
            The publisher’s site
          </a>
        </figcaption>
        {backend && (
          <iframe
            title="The publisher’s site"
            src={backend.siteUrl}
            allow="clipboard-write"
          />
        )}
      </figure>
    </main>
  );
}
