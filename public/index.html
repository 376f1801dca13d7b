<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f4efe3, #0e0d10);
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // The page is painted before the app loads, so the saved theme is applied here.
      document.documentElement.style.colorScheme =
        /"theme":"(light|dark)"/.exec(localStorage.getItem('settings'))?.[1] ?? 'light dark';
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
