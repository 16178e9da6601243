<!doctype html>
<html lang="en-CA">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; background: light-dark(#f1f4f7, #0a111a); }
      #root { display: flex; }
      #announcer { position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; }
      :focus-visible { outline: 2px solid #3b82f6; outline-offset: -2px; }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Cette application a besoin de JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
