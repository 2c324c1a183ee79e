<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Private Shop</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }
      body * {
        font-family: 'Inter Variable', sans-serif !important;
        scrollbar-width: none;
      }
      input,
      textarea,
      [tabindex='-1'] {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      #root {
        display: flex;
        height: 100dvh;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
