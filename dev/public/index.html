<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root > p {
        margin: auto;
        font-family: system-ui, sans-serif;
        opacity: 0.7;
      }
      /* A phone's scroll bars take no room. */
      main * {
        scrollbar-width: none;
      }
      /* A phone keeps the layout of a screen that is out of sight, but a browser's navigators collapse it.
         A list would then lose its place, find that its rows have no height, and mount all of them. */
      main [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"><p>Starting Roadtally. The first time takes about a minute.</p></div>
  </body>
</html>
