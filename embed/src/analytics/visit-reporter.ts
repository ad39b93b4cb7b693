import {
  MAX_POST_IDS_PER_REPORT,
  type VisitReport,
} from '@pressrow/contract/analytics.type';
import { SECOND } from '@pressrow/contract/time';

interface VisitReporter {
  /** Observes the posts in `container`. Call it after each render. */
  observePosts(container: Element): void;
  /** Sends a final report and releases the timer and the listeners. */
  stopReporting(): void;
}

const REPORT_INTERVAL_SECONDS = 30;

/** Reports one page view to the liveblog at `url`. The visit's id exists only in memory. */
export function startVisitReporter(url: string): VisitReporter {
  // `crypto.randomUUID` is undefined on plain-http pages.
  const visitId = crypto.getRandomValues(new Uint32Array(3)).join('-');
  const viewedPostIds = new Set<string>();
  let acknowledgedPostCount = 0;
  let seconds = 0;

  function sendReport(): void {
    const endIndex = Math.min(
      viewedPostIds.size,
      acknowledgedPostCount + MAX_POST_IDS_PER_REPORT,
    );
    const postIds = [...viewedPostIds].slice(acknowledgedPostCount, endIndex);
    // A string body is sent as text/plain, which needs no CORS preflight.
    fetch(`${url}/visits`, {
      method: 'POST',
      credentials: 'omit',
      keepalive: true,
      body: JSON.stringify({ visitId, seconds, postIds } satisfies VisitReport),
    }).then(
      response => {
        if (response.ok) acknowledgedPostCount = endIndex;
      },
      // The next report includes everything that this one did.
      () => {},
    );
  }

  const observer = new IntersectionObserver(entries => {
    for (const { isIntersecting, target } of entries) {
      if (isIntersecting) viewedPostIds.add(target.getAttribute('data-post')!);
    }
  });
  // Counting ticks instead of clock time excludes the time for which the device was asleep.
  const timer = setInterval(() => {
    if (document.visibilityState === 'hidden') return;
    seconds++;
    if (seconds % REPORT_INTERVAL_SECONDS === 0) sendReport();
  }, SECOND);
  addEventListener('visibilitychange', sendReport);
  sendReport();

  return {
    observePosts(container) {
      for (const post of container.querySelectorAll('[data-post]'))
        observer.observe(post);
    },
    stopReporting() {
      clearInterval(timer);
      observer.disconnect();
      removeEventListener('visibilitychange', sendReport);
      sendReport();
    },
  };
}
