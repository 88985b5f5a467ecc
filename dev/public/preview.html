<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Nojor preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/leaflet.css" />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url("/icons.ttf");
      }
      /* react-native-web's system font stack starts with this name. These are Android's fonts. */
      @font-face {
        font-family: -apple-system;
        src: local("Noto Sans Bengali Regular"), local("Noto Sans Bengali");
        font-weight: 100 500;
        unicode-range: U+0964-0965, U+0980-09FF, U+200C-200D;
      }
      @font-face {
        font-family: -apple-system;
        src: local("Noto Sans Bengali Bold");
        font-weight: 600 900;
        unicode-range: U+0964-0965, U+0980-09FF, U+200C-200D;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      [data-testid="scanner-view"] {
        background: url("/camera.svg") center / cover;
        background-blend-mode: screen;
      }
      /* Leaflet raises every SVG, which would cover the icon of a pin. */
      .leaflet-map-pane .leaflet-marker-icon svg {
        z-index: auto;
      }
      /* A phone draws no focus ring around a text input. */
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // Without this API, netinfo follows navigator.onLine and the online and offline events.
      delete Navigator.prototype.connection;

      const isDevelopment = !new URLSearchParams(location.search).has("production");
      const script = document.createElement("script");
      script.src = `/preview.bundle?platform=web&dev=${isDevelopment}&minify=false`;
      document.body.append(script);
    </script>
  </body>
</html>
