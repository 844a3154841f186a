<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Kerbhound</title>
    <link rel="icon" href="/favicon.svg" />
    <link rel="stylesheet" href="/dev/leaflet.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#f6f8fb, #0b1018);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* As on a phone, a covered screen keeps its layout, so its list keeps its rows and its place. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
