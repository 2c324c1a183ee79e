<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulated card payment</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      body {
        max-width: 360px;
        margin: 15dvh auto;
        padding: 0 16px;
        text-align: center;
      }
      h1 {
        margin: 0 0 24px;
        font-size: 40px;
      }
      button {
        width: 100%;
        padding: 14px;
        border: 0;
        border-radius: 10px;
        background: #2c62e6;
        color: white;
        font: inherit;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <p id="item-name"></p>
    <h1 id="total"></h1>
    <button id="pay" hidden>Pay with a test card</button>
    <p id="message" role="status"></p>
    <small>This page stands in for Stripe. No money moves.</small>
    <script type="module">
      const payButton = document.querySelector('#pay');
      const messageElement = document.querySelector('#message');

      const link = await (await fetch(`${location.pathname}/details`)).json();
      document.querySelector('#item-name').textContent = link.name;
      document.querySelector('#total').textContent = link.total;
      messageElement.textContent = link.message;
      payButton.hidden = !link.isActive;

      payButton.addEventListener('click', async () => {
        payButton.hidden = true;
        const response = await fetch(location.pathname, { method: 'POST' });
        messageElement.textContent = (await response.json()).message;
      });
    </script>
  </body>
</html>
