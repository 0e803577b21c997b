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
    </style>
  </head>
  <body>
    <div id="root"><p>Starting Roadtally. The first time takes about a minute.</p></div>
  </body>
</html>
