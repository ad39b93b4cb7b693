:root {
  color-scheme: light dark;
  accent-color: var(--primary);
  --primary: light-dark(#1f7a75, #42a59f);
  --surface: light-dark(#fff, #111918);
  --line: light-dark(#dfe5e7, #2e3c3b);
  --muted: light-dark(#5b6472, #a2b1b0);
}
body {
  margin: 0;
  background: light-dark(#f1f5f5, #1c2726);
  color: light-dark(#1f2937, #eaf1f0);
  font:
    13px/1.45 Inter-Regular,
    sans-serif;
}
main {
  display: flex;
  gap: 20px;
  height: 100vh;
  padding-right: 20px;
}
a {
  color: var(--primary);
}
aside {
  flex: 0 0 250px;
  padding: 16px;
  overflow-y: auto;
  border-right: 1px solid var(--line);
  background: var(--surface);
  h1 {
    margin: 0;
    color: var(--primary);
    font:
      20px Inter-Bold,
      sans-serif;
  }
  h2 {
    margin: 20px 0 4px;
    color: var(--muted);
    font:
      11px Inter-SemiBold,
      sans-serif;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  p {
    margin: 4px 0;
    color: var(--muted);
    overflow-wrap: anywhere;
  }
  label,
  .login {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    padding: 3px 0;
  }
  code {
    font-size: 12px;
    user-select: all;
  }
  button,
  select {
    padding: 5px 10px;
    border: 1px solid var(--line);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  button {
    width: 100%;
    margin: 3px 0;
    color: var(--primary);
    text-align: left;
  }
  button:active {
    opacity: 0.6;
  }
  details {
    padding: 6px 0;
    border-bottom: 1px solid var(--line);
  }
  summary {
    cursor: pointer;
  }
  small {
    display: block;
    color: var(--muted);
  }
  pre {
    font: inherit;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
figure {
  display: flex;
  flex-direction: column;
  margin: 0 0 20px;
}
figcaption {
  padding: 14px 4px 8px;
  font-family: Inter-SemiBold, sans-serif;
}
.device {
  overflow: clip;
  border: 9px solid #0b1211;
  border-radius: 28px;
  iframe {
    border: 0;
    transform-origin: 0 0;
  }
}
.site {
  flex: 1;
  min-width: 320px;
  iframe {
    flex: 1;
    border: 1px solid var(--line);
    border-radius: 12px;
  }
}
