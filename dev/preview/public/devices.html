<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Voltdocket: phone and tablet</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        gap: 24px;
        box-sizing: border-box;
        height: 100vh;
        margin: 0;
        padding: 12px 24px;
        font: 15px system-ui;
        color: #181818;
        background: #d0d3d9;
      }
      section {
        display: flex;
        flex-direction: column;
        gap: 8px;
        max-height: 920px;
      }
      #phone {
        flex: 0 0 390px;
      }
      #tablet {
        flex: 1 0 390px;
        max-width: 1180px;
      }
      header {
        display: flex;
        gap: 12px;
        align-items: center;
      }
      h2 {
        flex: 1;
        margin: 0;
        font-size: inherit;
      }
      button {
        padding: 6px 12px;
        border: 1px solid #71717a;
        border-radius: 16px;
        font: inherit;
        background: #fff;
      }
      iframe {
        flex: 1;
        border: 0;
        border-radius: 20px;
        background: #181818;
      }
      output {
        min-height: 20px;
      }
    </style>
  </head>
  <body>
    <template>
      <section>
        <header>
          <h2></h2>
          <label><input type="checkbox" role="switch" /> No reception</label>
          <button>Restart app</button>
        </header>
        <iframe src="/"></iframe>
        <output></output>
      </section>
    </template>
    <script>
      for (const [id, title] of Object.entries({ phone: "Phone", tablet: "Tablet" })) {
        const device = document.querySelector("template").content.firstElementChild.cloneNode(true);
        const [heading, noReception, restart, frame, notice] = device.querySelectorAll(
          "h2, input, button, iframe, output",
        );
        device.id = frame.name = id;
        heading.textContent = frame.title = device.ariaLabel = title;
        noReception.checked = localStorage.getItem(`noReception:${id}`) === "true";
        noReception.onchange = () => localStorage.setItem(`noReception:${id}`, noReception.checked);
        restart.onclick = () => frame.contentWindow.location.replace("/");
        addEventListener("message", ({ source, data: { notification } }) => {
          if (source !== frame.contentWindow || !notification) return;
          notice.textContent = `Notification: ${notification.title} – ${notification.body}`;
        });
        document.body.append(device);
      }
    </script>
  </body>
</html>
