<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Nojor preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 32px;
        height: 100vh;
        margin: 0;
        background: #58564c;
        color: #fff;
        font: 15px system-ui;
      }
      iframe {
        width: 390px;
        height: min(844px, 94vh);
        border: 8px solid #1a1a16;
        border-radius: 32px;
      }
      form {
        display: grid;
        gap: 12px;
      }
    </style>
  </head>
  <body>
    <iframe name="phone" title="Nojor" src="/preview.html?location=23.7925,90.4078"></iframe>
    <form
      onsubmit="
        phone.nojorPreview.scanner.scan(this.code.value);
        return false;
      "
    >
      <label>
        <input type="checkbox" name="offline" onchange="phone.nojorPreview.setOnline(!checked)" />
        Airplane mode
      </label>
      <button type="button" onclick="phone.location.reload()">Restart the app</button>
      <button type="button" onclick="phone.nojorPreview.backgroundTask.run()">
        Run the background task
      </button>
      <button type="button" onclick="phone.nojorPreview.pushFake.emitReportFixed()">
        Emit a "report fixed" push
      </button>
      <label>QR code <input name="code" size="12" /></label>
      <button>Show the code to the scanner</button>
    </form>
    <script>
      document.forms[0].offline.checked = localStorage.getItem("preview.offline") === "true";
    </script>
  </body>
</html>
