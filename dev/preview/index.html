<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cheap Eats Map preview</title>
    <link rel="icon" href="./favicon.svg" />
    <link rel="stylesheet" href="./frame/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./frame/main.tsx"></script>
  </body>
</html>
