<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Payroll Tracking preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"><p>Preparing the preview…</p></div>
    <nav>
      <strong>Browser preview</strong>
      <a href="?data=sample">Load sample crew</a>
      <a href="?data=empty">Start empty</a>
    </nav>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=true"></script>
  </body>
</html>
