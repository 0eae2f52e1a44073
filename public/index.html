<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The theme's page colours, so that the page has the right one before the app has loaded. */
      html {
        background: #f8f9fb;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f0f0f;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A browser scrolls even a hidden overflow to reach a focused input, which would lift the sheet off the edge. */
      #sheet > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <noscript>Small Hotel needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
