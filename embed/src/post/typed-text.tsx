/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { textRuns } from '@pressrow/contract/text-runs';
import type { VNode } from 'preact';

interface Props {
  text: string | null;
  links?: string[];
  as?: 'p' | 'h2' | 'h3';
  class?: string;
  /** The `rel` of each link. */
  rel?: string;
}

/** Someone's words exactly as typed, in their own direction, with web addresses linked. Nothing, if there are none. */
export function TypedText({
  text,
  links = [],
  as: Tag = 'p',
  class: name = '',
  rel = 'noopener',
}: Props): VNode | null {
  return text ? (
    <Tag class={`typed ${name}`} dir="auto">
      {textRuns(text, links).map(run =>
        run.isLink && /^https?:/i.test(run.text) ? (
          <a href={run.text} target="_blank" rel={rel} dir="ltr">
            {run.text}
          </a>
        ) : (
          run.text
        ),
      )}
    </Tag>
  ) : null;
}
