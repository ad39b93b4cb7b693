import type { Router } from 'express';
import type { startServer } from '../../server/src/app';
import type { SampleNewsroom } from '../sample/newsroom';

/** Where a feature's stand-ins answer. All features share it, so each takes a path of its own. */
interface StandInHost {
  routes: Router;
  url: string;
}

interface ServerAdditions {
  /** Settings, by their names in the environment. */
  env?: Record<string, string>;
  options?: Partial<Parameters<typeof startServer>[0]>;
}

export interface DevButton {
  label: string;
  /** Gives a line that says what happened. */
  press(newsroom: SampleNewsroom): Promise<string>;
}

export interface DevSwitch {
  label: string;
  startsOn?: boolean;
  /** The switch is on until this ends. Switching it off aborts `signal`. */
  run(newsroom: SampleNewsroom, signal: AbortSignal): Promise<void>;
}

/** What one feature adds to `npm run dev`. */
export interface DevFeature {
  /** Its heading on the dev page, and the name under which its seed is recorded. */
  name: string;
  /** Before each start of the server. */
  start?(host: StandInHost): ServerAdditions | Promise<ServerAdditions>;
  /** Once for each database, after the sample newsroom and the features before it in the list. */
  seed?(newsroom: SampleNewsroom): Promise<void>;
  controls?: (DevButton | DevSwitch)[];
}
