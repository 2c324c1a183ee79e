<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Customer chat simulator</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      body {
        display: flex;
        flex-direction: column;
        height: 100dvh;
        max-width: 560px;
        margin: 0 auto;
      }
      header,
      form {
        display: flex;
        align-items: center;
        gap: 8px;
        padding: 12px;
      }
      input,
      textarea,
      button {
        padding: 8px;
        font: inherit;
      }
      input,
      textarea {
        flex: 1;
        min-width: 0;
        resize: none;
      }
      ol {
        display: flex;
        flex: 1;
        flex-direction: column;
        gap: 8px;
        margin: 0;
        padding: 12px;
        overflow-y: auto;
        list-style: none;
        border-block: 1px solid #8884;
      }
      li {
        max-width: 82%;
        padding: 8px 12px;
        border-radius: 16px;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      li.outgoing {
        align-self: flex-start;
        background: #8883;
      }
      li.incoming {
        align-self: flex-end;
        background: #2c62e6;
        color: white;
      }
      li img {
        display: block;
        width: 160px;
        margin-bottom: 8px;
        border-radius: 10px;
      }
    </style>
  </head>
  <body>
    <header>
      <label for="sender-name">Chat as</label>
      <input id="sender-name" value="Alex Morgan" />
    </header>
    <ol id="transcript" aria-label="Messages" aria-live="polite"></ol>
    <form id="composer">
      <textarea
        id="message-text"
        rows="2"
        aria-label="Message"
        placeholder="Say hi. Shift+Enter starts a new line."
        required
      ></textarea>
      <button>Send</button>
    </form>
    <script type="module" src="/chat.js"></script>
  </body>
</html>
