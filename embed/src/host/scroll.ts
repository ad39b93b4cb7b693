/** The nearest box around the snippet that is scrolled: the page, or a panel of the publisher's. */
function scrolledBox(host: Element): Element | null {
  let box: Element | null = host;
  while (box && !box.scrollTop) box = box.parentElement;
  return box;
}

function visibleTop(box: Element | null): number {
  return Math.max(0, box?.getBoundingClientRect().top ?? 0);
}

/** True until the head of the timeline has scrolled out of sight. */
export function isAtTop(host: Element, sheet: Element): boolean {
  const timeline = sheet.querySelector('.timeline')?.getBoundingClientRect();
  return !timeline?.width || timeline.top + 1 >= visibleTop(scrolledBox(host));
}

/** Keeps the post being read where it is while `redraw` changes what is above it. Safari doesn't by itself. */
export function holdStill(
  host: Element,
  sheet: Element,
  redraw: () => void,
): void {
  const box = scrolledBox(host);
  const edge = visibleTop(box);
  const posts = isAtTop(host, sheet) ? [] : sheet.querySelectorAll('.post');
  const places = [...posts]
    .map(post => ({ post, was: post.getBoundingClientRect() }))
    .filter(({ was }) => was.bottom > edge);
  redraw();
  const [first, second] = places.filter(({ post }) => post.isConnected);
  // Once the next post starts in the upper half of the window, that is the one being read.
  const read =
    first && second && first.was.top < edge && second.was.top < innerHeight / 2
      ? second
      : first;
  const moved = read && read.post.getBoundingClientRect().top - read.was.top;
  if (moved) box?.scrollBy({ top: moved, behavior: 'instant' });
}

export function scrollToPost(sheet: Element, postId?: string): void {
  const post = sheet.querySelector<HTMLElement>(`[data-post="${postId}"]`);
  post?.scrollIntoView({ behavior: 'instant' });
  post?.focus({ preventScroll: true });
}
