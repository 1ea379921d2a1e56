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
      html {
        background: #f8f1e4;
        overscroll-behavior: none;
      }
      html[data-scheme='dark'] {
        background: #181411;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
    <script>
      // Paints the page in the chosen theme while the app is still loading.
      {
        let theme = 'system';
        try {
          theme = JSON.parse(localStorage.preferences).theme;
        } catch {}
        const isDark = theme === 'dark' || (theme !== 'light' && matchMedia('(prefers-color-scheme: dark)').matches);
        document.documentElement.dataset.scheme = isDark ? 'dark' : 'light';
      }
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
