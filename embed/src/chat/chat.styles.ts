export const chatStyles = /* css */ `
  .text-button {
    min-width: 44px;
    border: 0;
    background: none;
    color: var(--accent);
    font: 700 13px/44px system-ui, sans-serif;
    cursor: pointer;
  }
  .tabs,
  .panels {
    display: flex;
  }
  .tabs button {
    flex: 1;
    box-shadow: inset 0 -1px var(--line);
    color: var(--muted);
    font-size: 15px;
  }
  .tabs [aria-selected='true'] {
    box-shadow: inset 0 -3px;
    color: var(--accent);
  }
  .thread {
    display: flex;
    flex-direction: column;
    height: 340px;
    margin-bottom: 16px;
    border: 1px solid var(--line);
    background: var(--paper);
    font-size: 15px;
    contain: strict;
  }
  .room {
    flex: 1;
    height: clamp(320px, 72vh, 720px);
    margin: 16px;
  }
  .room > .label {
    padding: 10px 12px;
    border-top: 3px solid;
    box-shadow: 0 1px var(--line);
  }
  .foot + .comments {
    margin-top: -52px;
  }
  .share {
    position: relative;
  }
  .messages {
    display: flex;
    flex: 1;
    flex-direction: column-reverse;
    overflow: auto;
    outline-offset: -2px;
    scrollbar-width: thin;
  }
  .messages > div {
    margin-bottom: auto;
  }
  .message {
    display: block;
    padding: 8px 12px;
    overflow: clip;
  }
  .message blockquote {
    margin: 4px 0;
    padding-left: 8px;
  }
  .official {
    background: var(--tint);
  }
  .sender {
    display: flex;
    align-items: center;
    gap: 8px;
    height: 22px;
    white-space: nowrap;
  }
  .sender bdi {
    overflow: hidden;
    color: var(--ink);
    font-weight: 700;
    text-overflow: ellipsis;
  }
  .sender button {
    margin-left: auto;
    color: inherit;
    font-weight: 400;
  }
  .new-messages {
    z-index: 1;
    margin: -52px auto 8px;
  }
  .composer {
    display: flex;
    flex-wrap: wrap;
    align-items: end;
    gap: 8px;
    padding: 4px 12px 12px;
    border-top: 1px solid var(--line);
  }
  .composer .small {
    width: 100%;
  }
  .composer b {
    display: block;
    color: var(--ink);
  }
  .composer label {
    display: flex;
    align-items: center;
    gap: 8px;
  }
  .composer :disabled {
    opacity: 0.5;
  }
  input,
  textarea {
    flex: 1;
    width: 0;
    max-height: 110px;
    padding: 10px 14px;
    border: 1px solid var(--muted);
    border-radius: 22px;
    background: none;
    color: var(--ink);
    font: 16px/22px system-ui, sans-serif;
    field-sizing: content;
    resize: none;
  }
  ::placeholder {
    overflow: hidden;
    color: var(--muted);
    white-space: nowrap;
    text-overflow: ellipsis;
  }
  @container (width < 360px) {
    .room {
      margin-inline: 0;
    }
    .composer {
      padding-inline: 8px;
    }
    .composer .button {
      padding-inline: 12px;
    }
  }
  @container (width < 760px) {
    [data-tab='posts'] .room,
    [data-tab='chat'] .coverage,
    .room > .label {
      display: none;
    }
  }
  @container (width >= 760px) {
    .tabs {
      display: none;
    }
    .room {
      position: sticky;
      top: var(--pressrow-top, 72px);
      flex: 0 0 320px;
    }
  }
`;
