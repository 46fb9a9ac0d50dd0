<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Inkpass</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #111;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores thumbColor on a switch that is on. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: #fff !important;
      }
    </style>
    <script src="/dev/endpoints.js" vite-ignore></script>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
