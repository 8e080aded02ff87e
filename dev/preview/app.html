<!doctype html>
<!-- The content of the phone frame. An iframe gives modals and Dimensions a phone-sized window. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Doran</title>
    <link rel="stylesheet" href="./preview.css" />
    <script type="module" src="./appMain.tsx"></script>
  </head>
  <body>
    <div id="app"></div>
  </body>
</html>
