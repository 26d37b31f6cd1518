<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#C2500A" />
    <meta name="color-scheme" content="only light" />
    <title>Office Reception</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <div id="root" role="main"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
