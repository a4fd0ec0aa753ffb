<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="same-origin" />
    <meta name="description" content="Turn any song into sheet music, TAB and MIDI." />
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <title>Scorelark</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Scorelark needs JavaScript. Turn it on and reload this page.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
