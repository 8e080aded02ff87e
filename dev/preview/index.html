<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doran</title>
    <link rel="icon" href="./orb.svg" />
    <link rel="stylesheet" href="./preview.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <main id="screen">
      <div id="app"></div>
      <div id="launcher" hidden>
        <button id="open-app"><img src="./orb.svg" alt="" />Open Doran</button>
      </div>
      <div id="notifications" role="log" aria-label="Notifications"></div>
    </main>

    <aside id="panel" aria-label="Developer panel">
      <details id="panel-details">
        <summary>Developer panel <span id="microphone-kind"></span></summary>
        <form id="typed-turn-form">
          <label for="typed-turn-text">Type a turn</label>
          <input id="typed-turn-text" autocomplete="off" required />
          <button>Say it</button>
        </form>

        <dl>
          <dt>Microphone</dt>
          <dd id="microphone-status"></dd>
          <dt>Language model</dt>
          <dd id="chat-model"></dd>
        </dl>

        <form id="date-form">
          <label for="date-input">Date and time (relaunches the app)</label>
          <input id="date-input" type="datetime-local" required />
          <button>Set date</button>
          <button id="next-day" type="button">Next day</button>
          <button id="reset-date" type="button">Reset date</button>
        </form>

        <div class="controls">
          <button id="run-nudge-job">Run nudge job</button>
          <button id="quit-app">Quit app</button>
          <label>
            <input id="airplane-mode" type="checkbox" /> Airplane mode
          </label>
        </div>
        <output id="panel-message"></output>
      </details>
    </aside>
  </body>
</html>
