<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Throughline preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Phone" width="390" height="844"></iframe>
    <!-- The app's page renders the controls here, through a React portal. -->
    <aside id="panel" aria-label="Preview controls"></aside>
    <script>
      document.getElementById('phone').src = '/app' + location.search;
    </script>
  </body>
</html>
