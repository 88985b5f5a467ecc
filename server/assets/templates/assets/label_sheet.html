<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nojor QR labels</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        margin: 0;
        font: 9pt/1.45 system-ui;
        color: #000;
        background: #fff;
      }
      figure {
        box-sizing: border-box;
        width: 62mm;
        margin: 0;
        padding: 4mm;
        border: 1px dashed #999;
        text-align: center;
        overflow-wrap: anywhere;
        break-inside: avoid;
      }
      img {
        width: 44mm;
      }
      figcaption > * {
        display: block;
      }
      code {
        font-size: 13pt;
        font-weight: bold;
      }
    </style>
  </head>
  <body>
    {% for label in labels %}
    <figure>
      <img src="{{ label.image_uri }}" alt="QR code" />
      <figcaption>
        <code>{{ label.asset.qr_code }}</code>
        <strong>{{ label.asset.name }}</strong>
        <span lang="bn">সমস্যা জানাতে নজর অ্যাপে স্ক্যান করুন</span>
        <span>Scan with Nojor to report a problem</span>
      </figcaption>
    </figure>
    {% endfor %}
  </body>
</html>
