/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { TEXT_LIMITS } from '@pressrow/contract/limits';
import type { VNode } from 'preact';
import { useWording } from '../language/language';
import { useLiveblog } from '../liveblog/context';
import { chatWording } from './chat.wording';
import type { Composer } from './use-composer';

export function MessageForm({ composer }: { composer: Composer }): VNode {
  const { status, chatControls } = useLiveblog().edition.event;
  const say = useWording(chatWording);
  const closedReason =
    status === 'ended' ? status : chatControls.paused && 'paused';
  const restriction =
    closedReason || (chatControls.slowModeSec > 0 && 'slowMode');

  function submitForm(event: Event): void {
    event.preventDefault();
    composer.sendMessage();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    // Outside the shadow root the target is no text field, so the host page's shortcuts would fire.
    event.stopPropagation();
    if (event.key === 'Enter' && !event.shiftKey && !event.isComposing)
      submitForm(event);
  }

  return (
    <form
      class="composer"
      noValidate
      onSubmit={submitForm}
      onKeyDown={handleKeyDown}
    >
      <p class="small" aria-live="polite">
        {restriction && say(restriction, chatControls.slowModeSec)}{' '}
        <b>{composer.errorText}</b>
      </p>
      {composer.needsName && (
        <label class="small">
          {say('name')}
          <input
            ref={composer.nameInput}
            required
            dir="auto"
            autocomplete="nickname"
            maxLength={TEXT_LIMITS.readerName}
          />
        </label>
      )}
      <textarea
        dir="auto"
        enterkeyhint="send"
        aria-label={say('message')}
        placeholder={say('message')}
        disabled={Boolean(closedReason)}
        value={composer.text}
        onInput={event => composer.setText(event.currentTarget.value)}
      />
      <button
        class="button"
        disabled={Boolean(closedReason)}
        aria-busy={composer.isBusy}
      >
        {say('send')}
      </button>
    </form>
  );
}
