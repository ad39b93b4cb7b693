import {
  startStandInNetworks,
  type StandInNetworks,
} from '../../helpers/social';
import { test as base } from '../fixtures';

/** The browser fixtures, with a server that uses the stand-in networks. */
export const test = base.extend<object, { networks: StandInNetworks }>({
  networks: [
    async ({}, use) => {
      const networks = await startStandInNetworks();
      await use(networks);
      await networks.close();
    },
    { scope: 'worker' },
  ],
  serverOptions: [
    ({ networks }, use) => use(networks.serverOptions),
    { scope: 'worker' },
  ],
});
