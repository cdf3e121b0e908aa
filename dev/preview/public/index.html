<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Voltdocket</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #date-picker {
        width: min(340px, 90vw);
        margin: auto;
        padding: 20px;
        border-radius: 24px;
        font: bold 18px system-ui;
        color: #181818;
        background: #fff;
      }
      #date-picker::backdrop {
        background: #0008;
      }
      #date-picker :is(form, label) {
        display: grid;
        gap: 12px;
      }
      #date-picker :is(input, button) {
        min-width: 0;
        min-height: 56px;
        padding: 0 16px;
        border: 1px solid #71717a;
        border-radius: 28px;
      }
      #date-picker [type="submit"] {
        color: #fff;
        background: #181818;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
