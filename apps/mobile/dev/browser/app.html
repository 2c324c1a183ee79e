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
      /* react-native-web draws its own switch. These rules give it the shape of the iOS one. */
      div:has(> [role='switch']:is(input)) {
        width: 51px !important;
        height: 31px !important;
        > :first-child {
          height: 100% !important;
          border-radius: 16px !important;
        }
        > :nth-child(2) {
          width: 27px !important;
          height: 27px !important;
          margin: 2px !important;
        }
        &:has(:checked) > :nth-child(2) {
          margin-left: -29px !important;
        }
        &:has(:disabled) {
          opacity: 0.5;
        }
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
