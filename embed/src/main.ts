import { mount, SNIPPET } from './host/mount';

// The server comes from the script's address and never from the page's markup, which others may be able to write.
const { src } = document.currentScript as HTMLScriptElement;
const mounted = new Map<HTMLElement, { key: string; unmount(): void }>();

function followSnippets(): void {
  for (const [host, { key, unmount }] of mounted) {
    if (host.isConnected && host.dataset.pressrow === key) continue;
    mounted.delete(host);
    unmount();
  }
  for (const host of document.querySelectorAll<HTMLElement>(SNIPPET)) {
    const key = host.dataset.pressrow;
    // Each snippet brings a copy of this script, and another copy may have drawn it.
    if (!key || host.shadowRoot?.firstChild) continue;
    const url = new URL(`public/${encodeURIComponent(key)}`, src).href;
    mounted.set(host, { key, unmount: mount(host, url) });
  }
}

followSnippets();
new MutationObserver(followSnippets).observe(document, {
  subtree: true,
  childList: true,
  attributeFilter: ['data-pressrow'],
});
