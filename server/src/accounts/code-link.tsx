/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { renderPlainPage } from '../platform/plain-page';
import type { Platform } from '../platform/platform.type';

export const CODE_PURPOSES = ['magic', 'invite'] as const;
type CodePurpose = (typeof CODE_PURPOSES)[number];

const PAGE_TITLES: Record<CodePurpose, string> = {
  magic: 'Sign in to Pressrow',
  invite: 'Join your newsroom on Pressrow',
};

/** Returns the part of a mail that contains `code`. The link is HTTP because mail clients do not link custom schemes. */
export function formatCodeInstructions(
  { settings }: Platform,
  purpose: CodePurpose,
  code: string,
): string {
  return [
    'Open this link on the phone or tablet that has Pressrow:',
    `${settings.PUBLIC_URL}/open/${purpose}?code=${code}`,
    '',
    'Or enter this in the app:',
    `Code: ${code}`,
  ].join('\n');
}

/** Renders the target of a mailed link. It does not look `code` up, so a mail scanner cannot consume it. */
export function renderCodePage(
  { settings, appLinkBase }: Platform,
  purpose: CodePurpose,
  code: string,
): string {
  const query = new URLSearchParams({ code, server: settings.PUBLIC_URL });
  return renderPlainPage(
    PAGE_TITLES[purpose],
    <>
      <a class="button" href={`${appLinkBase}${purpose}?${query}`}>
        Open Pressrow
      </a>
      <p>If the app is on another device, enter this code there.</p>
      <code>{code}</code>
    </>,
  );
}
