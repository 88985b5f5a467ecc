<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>QR labels · Nojor</title>
    <link rel="icon" href="data:," />
    <style>{% include "assets/label_sheet.css" %}</style>
  </head>
  <body>
    <header>
      <p>
        <strong>{{ label_count }} label{{ label_count|pluralize }} on {{ sheets|length }} sheet{{ sheets|pluralize }}</strong>
        Print on A4 at 100% scale: plain paper, or sheets of 21 labels of 63.5 × 38.1 mm.
      </p>
      <button type="button" onclick="history.back()">Back</button>
      <button type="button" class="primary" onclick="print()">Print</button>
    </header>
    <main lang="{{ language }}">
      {% for sheet in sheets %}
      <section>
        {% for label in sheet %}
        <figure>
          <img src="{{ label.image_uri }}" alt="QR code {{ label.asset.qr_code }}" />
          <figcaption>
            <small class="agency">{{ agency_name|default:"" }}</small>
            <strong>{{ label.asset.name }}</strong>
            <small>{{ instruction }}</small>
          </figcaption>
          <p{% if label.asset.qr_code|length > 24 %} class="long-code"{% endif %}><code>{{ label.asset.qr_code }}</code></p>
        </figure>
        {% endfor %}
      </section>
      {% endfor %}
    </main>
  </body>
</html>
