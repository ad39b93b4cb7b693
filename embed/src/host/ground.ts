import { DARK_PAPER, LIGHT_PAPER, paperOn, type Colour } from '../look/palette';

/** Has the browser turn any CSS colour, such as oklch(), into sRGB channels and then alpha, if it has any. */
function channels(colour: string, probe: HTMLElement): number[] {
  probe.style.outlineColor = `color-mix(in srgb,${colour},${colour})`;
  const numbers = getComputedStyle(probe).outlineColor.match(/-?\d[\d.e-]*/g);
  return numbers?.map(value => Number(value) * 255) ?? [];
}

/** The colour to print on, so that the liveblog belongs on the page around it. */
export function paperFor(host: Element, probe: HTMLElement): Colour {
  for (let box: Element | null = host; box; box = box.parentElement) {
    const ground = channels(getComputedStyle(box).backgroundColor, probe);
    if (ground.length === 3) return paperOn(ground);
  }
  // With no colour behind it, as on a picture or the browser's own dark canvas, pale text gives a dark page away.
  const text = channels(getComputedStyle(host).color, probe);
  return text.length > 0 && text.every(channel => channel > 150)
    ? DARK_PAPER
    : LIGHT_PAPER;
}

/** Calls back whenever the page may have switched between light and dark. */
export function watchGround(repaint: () => void, signal: AbortSignal): void {
  const observer = new MutationObserver(repaint);
  for (const root of document.querySelectorAll('html,body')) {
    observer.observe(root, { attributes: true });
    root.addEventListener(
      'transitionend',
      ({ target }) => target === root && repaint(),
      { signal },
    );
  }
  matchMedia('(prefers-color-scheme:dark)').addEventListener(
    'change',
    repaint,
    { signal },
  );
  signal.addEventListener('abort', () => observer.disconnect());
}
