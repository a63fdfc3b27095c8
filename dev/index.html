<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Peekahoo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./styles/app.css" />
    <link rel="stylesheet" href="./styles/frame.css" />
  </head>
  <body>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
