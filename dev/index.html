<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Strikebook</title>
    <link rel="icon" href="/icon.svg" />
    <style>
      @font-face {
        font-family: Lato-Bold;
        src: url(/Lato-Bold.ttf);
      }
      @font-face {
        font-family: Lato-Black;
        src: url(/Lato-Black.ttf);
      }
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: light-dark(#c9d1dc, #05080c);
      }
      #root {
        display: flex;
        width: 100vw;
        height: 100dvh;
        overflow: clip;
      }
      * {
        scrollbar-width: none;
      }
      input {
        outline: none;
      }

      /* A wide window shows the app at the size of a phone. */
      @media (min-width: 520px) {
        #root {
          width: 390px;
          height: min(844px, 100dvh - 32px);
          border-radius: 28px;
          box-shadow: 0 20px 60px rgb(0 0 0 / 25%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web"></script>
  </body>
</html>
