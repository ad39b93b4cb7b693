import type { PublicPost } from '@pressrow/contract/public.type';

export function IncidentHeader(_props: { post: PublicPost }): null {
  return null;
}
