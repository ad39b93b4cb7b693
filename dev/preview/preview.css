html,
body,
#root {
  height: 100%;
}

html {
  color-scheme: light dark;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll bars take no room. */
* {
  scrollbar-width: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The web stack hides a covered screen with display: none, which makes FlashList draw every row. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* What the phone's system would draw. */
.system-dialog,
.system-notification {
  box-sizing: border-box;
  border: 0;
  border-radius: 20px;
  background: light-dark(#fff, #2a2d2e);
  color: light-dark(#1b1d1e, #f2f4f4);
  box-shadow: 0 8px 32px #0005;
  font: 16px/1.4 Inter-Regular;
}

.system-dialog {
  width: min(360px, 100vw - 32px);
  padding: 20px;
  &::backdrop {
    background: #0008;
  }
  h2 {
    margin: 0 0 16px;
    font: 18px Inter-SemiBold;
  }
  canvas {
    width: 100%;
    border-radius: 12px;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 44px;
  }
  input[type^='date'] {
    box-sizing: border-box;
    width: 100%;
    height: 48px;
    padding: 0 12px;
    border: 1px solid #888;
    border-radius: 12px;
    font: inherit;
  }
  input[type='checkbox'] {
    width: 24px;
    height: 24px;
  }
  .buttons {
    display: flex;
    flex-direction: row-reverse;
    gap: 8px;
    margin-top: 16px;
  }
  button {
    min-height: 44px;
    padding: 0 16px;
    border: 0;
    background: none;
    color: light-dark(#0b57d0, #a8c7fa);
    font: 16px Inter-SemiBold;
    cursor: pointer;
  }
}

.system-notifications {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 100000;
  display: grid;
  gap: 8px;
  max-width: 420px;
  margin: auto;
}

.system-notification {
  padding: 12px 16px;
  font-size: 14px;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
  strong {
    display: block;
    font-family: Inter-SemiBold;
  }
}
