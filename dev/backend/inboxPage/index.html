<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cleartide inbox</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="inbox.css" />
    <script type="module" src="inbox.js"></script>
  </head>
  <body>
    <main>
      <h1>Cleartide inbox</h1>
      <p id="status" role="status"></p>
      <ol id="messages"></ol>
    </main>
    <template id="message-template">
      <li>
        <header>
          <span class="channel"></span>
          <span class="recipient"></span>
          <time></time>
        </header>
        <h2></h2>
        <p class="text"></p>
        <p class="code"></p>
      </li>
    </template>
  </body>
</html>
