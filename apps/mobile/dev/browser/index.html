<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Private Shop preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          14px system-ui,
          sans-serif;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 0 32px;
        margin: 0;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100dvh - 64px);
        border: 0;
        outline: 1px solid #8884;
      }
    </style>
  </head>
  <body>
    <section>
      <p>
        Owner app · <a href="/app.html">full window</a> ·
        <a href="/app.html?unpaired">unpaired</a> ·
        <a href="/bridge/faucet" target="_blank">test funds</a>
      </p>
      <iframe src="/app.html" title="Owner app"></iframe>
    </section>
    <section>
      <p>Customer chat</p>
      <iframe src="/bridge/simulator" title="Customer chat"></iframe>
    </section>
  </body>
</html>
