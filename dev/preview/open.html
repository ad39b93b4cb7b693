<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Open in Pressrow</title>
    <link rel="icon" href="data:," />
  </head>
  <body style="font: 18px system-ui; margin: 40vh 24px 0; text-align: center">
    <p role="status">Opening Pressrow…</p>
    <script type="module" src="./open.ts"></script>
  </body>
</html>
