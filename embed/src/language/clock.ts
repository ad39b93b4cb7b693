import { useContext } from 'preact/hooks';
import { LocaleContext } from './language';

interface Clock {
  time(instant: string): string;
  /** The zone's name at that instant, which changes with summer time. */
  zone(instant: string): string;
  day(instant: string): string;
  /** "now" or "5 min ago". */
  formatAge(minutes: number): string;
  /** The time and zone, after the day unless that is also the day of `beside`. */
  full(instant: string, beside?: string): string;
}

// Making a formatter costs far more than using one.
const clocks: Record<string, Clock> = {};

function createClock(locale: string): Clock {
  const format = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(locale, {
      ...options,
      // The server can't know a reader's zone, and its own means nothing to them.
      timeZone: typeof document === 'undefined' ? 'UTC' : undefined,
    });
  const times = format({ timeStyle: 'short' });
  const zones = format({ timeZoneName: 'short' });
  const days = format({ dateStyle: 'medium' });
  const ages = new Intl.RelativeTimeFormat(locale, {
    style: 'short',
    numeric: 'auto',
  });
  const time = (instant: string): string => times.format(new Date(instant));
  const day = (instant: string): string => days.format(new Date(instant));
  const zone = (instant: string): string =>
    zones
      .formatToParts(new Date(instant))
      .find(part => part.type === 'timeZoneName')?.value ?? '';
  return {
    time,
    day,
    zone,
    formatAge: minutes =>
      minutes > 0 ? ages.format(-minutes, 'minute') : ages.format(0, 'second'),
    full: (instant, beside) =>
      `${beside && day(beside) === day(instant) ? '' : `${day(instant)}, `}${time(instant)} ${zone(instant)}`,
  };
}

/** Writes instants in the reader's zone. */
export function useClock(): Clock {
  const locale = useContext(LocaleContext);
  return (clocks[locale] ??= createClock(locale));
}
