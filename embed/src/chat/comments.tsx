import type { PublicPost } from '@pressrow/contract/public.type';

export function Comments(_props: { post: PublicPost }): null {
  return null;
}
