<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Knotyard</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    Returning to Knotyard…
  </body>
</html>
