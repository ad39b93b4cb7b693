// Sizes are in px, because rem would follow the publisher's root font size into the shadow root.
// `.sheet` is a size container and has no intrinsic width, so the host's grid track supplies one to a shrink-to-fit parent.
export const baseStyles = /* css */ `
  :host {
    display: grid;
    grid-template-columns: minmax(0, 100vw);
    box-sizing: border-box;
    width: 100%;
  }
  .sheet {
    all: initial;
    --serif: Charter, 'Bitstream Charter', Georgia, serif;
    display: block;
    width: 100%;
    container-type: inline-size;
    isolation: isolate;
    direction: ltr;
    background: var(--paper);
    color: var(--ink);
    font: 16px/1.5 system-ui, sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  a {
    color: var(--accent);
    text-underline-offset: 3px;
  }
  a:active,
  button:active,
  [aria-busy='true'] {
    opacity: 0.7;
  }
  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
  .button {
    display: inline-block;
    padding: 10px 24px;
    border: 1px solid var(--accent);
    border-radius: 24px;
    background: var(--theme);
    color: var(--on-theme);
    font: 700 15px/22px system-ui, sans-serif;
    text-decoration: none;
    cursor: pointer;
  }
  .label {
    color: var(--accent);
    font-size: 12px;
    font-weight: 700;
    letter-spacing: 0.07em;
    text-transform: uppercase;
  }
  .small {
    color: var(--muted);
    font-size: 13px;
  }
  .typed {
    white-space: pre-wrap;
    unicode-bidi: plaintext;
  }
  .notice {
    display: grid;
    gap: 12px;
    justify-items: center;
    padding: 28px 16px;
    color: var(--muted);
    text-align: center;
  }
`;
