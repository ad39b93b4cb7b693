import { buildStandInEndpoints } from '../../dev/networks/stand-in-endpoints';
import { startServer } from '../../server/src/app';
import { createProductionOptions } from '../../server/src/platform/platform';
import { parseSettings } from '../../server/src/platform/settings';

// A server process that a test can kill. It uses the stand-in networks at STAND_IN_URL.
await startServer({
  ...createProductionOptions(parseSettings(process.env)),
  embedScript: '',
  networkEndpoints: buildStandInEndpoints(process.env.STAND_IN_URL!),
});
