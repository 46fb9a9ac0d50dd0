<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Inkpass development preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/frame.css" />
    <script src="/dev/endpoints.js" vite-ignore></script>
  </head>
  <body>
    <iframe name="phone" title="The Inkpass phone app" src="/"></iframe>
    <main>
      <h1>Inkpass</h1>
      <p>
        The phone app's own screens, running against local emulators. Sign in
        with any address and read the code in the inbox, or:
      </p>
      <a class="primary" href="/dev/sample-account" target="phone"
        >Open the sample account</a
      >
      <a href="/dev/sample-link" target="_blank"
        >Review a sample as the client</a
      >
      <a id="inbox" target="_blank">Open the inbox</a>
      <h2>Simulate</h2>
      <label>Airplane mode <input id="offline" type="checkbox" /></label>
      <label
        >Camera and photo access denied
        <input id="access-denied" type="checkbox"
      /></label>
      <label
        >Next store purchase
        <select id="purchase"></select
      ></label>
      <output></output>
    </main>
    <script type="module" src="/frame.ts"></script>
  </body>
</html>
