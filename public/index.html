<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#f8f1e4" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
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
        const root = document.documentElement;
        // An installed app's status bar follows the page.
        new MutationObserver(() => {
          document.querySelector('[name=theme-color]').content = getComputedStyle(root).backgroundColor;
        }).observe(root, { attributeFilter: ['data-scheme'] });
        root.dataset.scheme = isDark ? 'dark' : 'light';
      }
    </script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
