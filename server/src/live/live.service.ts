import { createKeyedMutex } from '../platform/concurrency';
import type { Platform } from '../platform/platform.type';
import { createChannelRegistry } from './channel-registry';
import type { ChangeSource, LiveService } from './live.type';

export function createLiveService(platform: Platform): LiveService {
  const changeSources: ChangeSource[] = [];
  return {
    changeSources,
    requestHandlers: new Map(),
    connections: new Set(),
    channels: createChannelRegistry(platform, changeSources),
    writeMutex: createKeyedMutex(),
  };
}
