import type { PublicPost } from '@pressrow/contract/public.type';

export function SocialCard(_props: { post: PublicPost }): null {
  return null;
}
