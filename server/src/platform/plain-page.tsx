/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { render } from 'preact-render-to-string';

const STYLES = `
:root { color-scheme: light dark; --primary: #1f7a75; --on-primary: #fff; --muted: #5b6472; --danger: #d10f53; --sunken: #f1f5f5;
  --surface: #fff; --outline: #adb2b9 }
body { margin: 0; font: 16px/1.5 system-ui, sans-serif; color: #1f2937; background: var(--surface) }
@media (prefers-color-scheme: dark) {
  :root { --primary: #42a59f; --on-primary: #071413; --muted: #a2b1b0; --danger: #ff7aa2; --sunken: #1c2726;
    --surface: #111918; --outline: #5a6564 }
  body { color: #eaf1f0 }
}
main { max-width: 420px; margin: 0 auto; padding: 40px 20px; overflow-wrap: anywhere }
h1 { font-size: 24px; line-height: 1.25 }
p { color: var(--muted) }
code { display: block; padding: 13px; border-radius: 20px; background: var(--sunken); font-size: 18px; text-align: center; user-select: all }
.button { display: block; box-sizing: border-box; width: 100%; margin: 24px 0; padding: 13px; border: 0; border-radius: 20px;
  background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 700; text-align: center; text-decoration: none }
`;

/** Renders a script-free HTML document in the app's theme, with `title` as its heading. */
export function renderPlainPage(
  title: string,
  content: ComponentChildren,
): string {
  return `<!doctype html>${render(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body>
        <main>
          <h1>{title}</h1>
          {content}
        </main>
      </body>
    </html>,
  )}`;
}
