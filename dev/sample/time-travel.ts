import type { Clock } from '../../server/src/platform/clock';

export interface TravellingClock extends Clock {
  /** Runs `work` with the whole server's clock set to `time`, so keep it short. */
  at<Result>(time: number, work: () => Promise<Result>): Promise<Result>;
}

export function travellingClock(): TravellingClock {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    async at(time, work) {
      offset = time - Date.now();
      try {
        return await work();
      } finally {
        offset = 0;
      }
    },
  };
}
