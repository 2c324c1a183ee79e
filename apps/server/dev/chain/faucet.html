<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Test funds</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px system-ui,
          sans-serif;
      }
      body {
        max-width: 460px;
        margin: 32px auto;
        padding: 0 16px;
      }
      form,
      label {
        display: grid;
        gap: 6px;
      }
      form {
        gap: 16px;
      }
      input,
      select,
      button {
        padding: 10px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <h1>Test funds</h1>
    <p>Fund the preview’s wallet, or pay a crypto order, on the local test chain.</p>
    <form>
      <label>Address <input name="to" placeholder="0x…" required autofocus /></label>
      <label>Amount <input name="amount" inputmode="decimal" value="25" required /></label>
      <label
        >Asset
        <select name="asset">
          <option>USDC</option>
          <option>ETH</option>
        </select></label
      >
      <button>Send</button>
      <output></output>
    </form>
    <p>To open the demo shop’s wallet and collect its takings, restore this public test phrase:</p>
    <code
      >abandon abandon abandon abandon abandon abandon abandon abandon abandon abandon abandon
      about</code
    >
    <script type="module">
      const form = document.querySelector('form');
      form.addEventListener('submit', async (event) => {
        event.preventDefault();
        const response = await fetch('/transfers', {
          method: 'POST',
          headers: { 'content-type': 'application/json' },
          body: JSON.stringify(Object.fromEntries(new FormData(form))),
        });
        form.querySelector('output').textContent = (await response.json()).message;
      });
    </script>
  </body>
</html>
