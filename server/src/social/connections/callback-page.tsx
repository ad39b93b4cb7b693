/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ConnectionNetwork } from '@pressrow/contract/connection.type';
import { NETWORK_NAMES } from '@pressrow/contract/social.type';
import type { Response } from 'express';
import { renderPlainPage } from '../../platform/plain-page';
import type { CallbackResult } from './connection.service';

function renderCallbackPage(
  title: string,
  message: string,
  appLink: string,
): string {
  return renderPlainPage(
    title,
    <>
      <p>{message}.</p>
      <a class="button" href={appLink}>
        Open Pressrow
      </a>
    </>,
  );
}

/** Sends a page instead of a 302, because some browsers open an app only from a tap. */
export function sendCallbackPage(
  response: Response,
  appLinkBase: string,
  network: ConnectionNetwork,
  result: CallbackResult,
): void {
  const networkName = NETWORK_NAMES[network];
  if ('errorMessage' in result) {
    response
      .status(400)
      .send(
        renderCallbackPage(
          `${networkName} was not connected`,
          result.errorMessage,
          `${appLinkBase}connections`,
        ),
      );
    return;
  }
  const appLink = `${appLinkBase}connections?${new URLSearchParams({ network, ...result })}`;
  response
    .set('Refresh', `0; url=${appLink}`)
    .send(
      renderCallbackPage(
        'One more step',
        `Go back to Pressrow to finish connecting ${networkName}`,
        appLink,
      ),
    );
}
