<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Vanround</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #8b8d98;
      }
      html body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        /* Keeps sheets, which have a fixed position, inside the phone-wide column. */
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone has neither scroll bars that take up room nor a ring around a focused field. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      output {
        position: fixed;
        inset: 8px 8px auto;
        padding: 12px 16px;
        border-radius: 14px;
        background: #f4f4f5;
        color: #09090b;
        font:
          14px/1.4 system-ui,
          sans-serif;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
