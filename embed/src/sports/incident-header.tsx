/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { initials } from '@pressrow/contract/initials';
import type { PublicPost } from '@pressrow/contract/public.type';
import type { VNode } from 'preact';

export function IncidentHeader({ post }: { post: PublicPost }): VNode | null {
  if (!post.incident) return null;
  const { minute, athlete, isWithdrawn } = post.incident;
  return (
    <p class={isWithdrawn ? 'incident withdrawn' : 'incident'}>
      {athlete && (
        <span class="headshot" aria-hidden="true">
          {athlete.headshotUrl ? (
            <img class="headshot" src={athlete.headshotUrl} alt="" />
          ) : (
            initials(athlete.name)
          )}
        </span>
      )}
      <b>{minute}′</b>
      <bdi>{athlete?.name}</bdi>
    </p>
  );
}
