<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* Taps only: no double-tap zoom, swipe back or pull to refresh. */
      html,
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#efeae0, #1a1713);
      }
      * {
        touch-action: pan-y;
      }
      :focus-visible {
        outline: 3px solid CanvasText;
        outline-offset: -3px;
        box-shadow: inset 0 0 0 5px Canvas;
      }
    </style>
  </head>
  <body>
    <noscript>Sayable needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
