import type { StackRoutes } from '@/src/types/route.type';
import { serverAddressSchema } from '@/src/schema/auth.schema';
import { parseAppLink } from './app-link';

type LinkRoute = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

/** Returns the screen that the `pressrow://` URL `link` opens, or null for an unknown or incomplete link. */
export function resolveLinkRoute(link: string): LinkRoute | null {
  const { subject, id, params = {} } = parseAppLink(link) ?? {};
  if (subject === 'events' && id)
    return { name: 'Console', params: { eventId: id, tab: params.tab } };
  if (subject === 'connections')
    return { name: 'Connections', params: { callback: params } };
  if (subject === 'magic' || subject === 'invite') {
    const { value, error } = serverAddressSchema.validate({
      serverUrl: params.server,
    });
    if (error || !params.code) return null;
    const mailed = { code: params.code, serverUrl: value.serverUrl };
    return {
      name: subject === 'magic' ? 'MagicLink' : 'AcceptInvite',
      params: { mailed },
    };
  }
  return null;
}
