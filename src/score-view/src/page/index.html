<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <title>Sheet music</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        -webkit-text-size-adjust: 100%;
      }
    </style>
    <link rel="stylesheet" href="page.css" />
  </head>
  <body>
    <script src="page.js"></script>
  </body>
</html>
