<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Wasla preview</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      #phone {
        display: flex;
        position: relative;
        height: 100%;
        overflow: clip;
      }
      #panel {
        display: none;
      }
      @media (min-width: 800px) {
        body {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 40px;
          background: #d9d4c3;
        }
        #phone {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 40px;
        }
        #panel {
          display: block;
          width: 260px;
        }
      }
    </style>
  </head>
  <body>
    <div id="phone"></div>
    <div id="panel" dir="ltr"></div>
    <script>
      globalThis.global = globalThis;
    </script>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
