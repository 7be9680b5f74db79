<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tratta simulator</title>
    <link rel="icon" href="/favicon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }

      body {
        overflow: hidden;
        background: #081320;
        -webkit-font-smoothing: antialiased;
      }

      #root {
        display: flex;
      }

      #simulator-controls {
        color-scheme: dark;
      }

      /* A phone has no permanent scrollbars, text selection on long press or input outlines. */
      #phone-screen * {
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }

      #phone-screen :not(input, textarea) {
        -webkit-touch-callout: none;
        -webkit-user-select: none;
        user-select: none;
      }

      #phone-screen :is(input, textarea) {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
