<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta name="robots" content="noindex">
<title>{% block title %}{% endblock %}</title>
<style>
  * { box-sizing: border-box; print-color-adjust: exact; }
  body { margin: 0; background: #efe9d3; color: #090908; font: 14px/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  main { max-width: 780px; margin: 0 auto; padding: 20px; }
  header, .line { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 12px; }
  h1 { margin: 0; font-size: 24px; font-weight: 800; }
  h2 { margin: 20px 0 8px; padding-left: 8px; border-left: 3px solid #f6aa54; font-size: 16px; font-weight: 800; break-after: avoid; }
  p, dl, dd, figure { margin: 0; }
  dd { margin-left: auto; font-weight: 700; text-align: right; }
  button { min-height: 48px; margin-top: 8px; padding: 0 16px; border: 0; border-radius: 12px; background: #f6aa54; color: #1a1408; font: inherit; font-weight: 700; }
  footer { margin-top: 20px; }
  .card { margin-top: 12px; padding: 16px; border: 1px solid #ddd6bd; border-radius: 16px; background: #f9f4e4; break-inside: avoid; }
  .line { padding: 3px 0; }
  .total { margin-top: 4px; padding-top: 8px; border-top: 1px solid #ddd6bd; font-size: 16px; font-weight: 700; }
  .amount { font-size: 34px; font-weight: 800; }
  .muted { color: #5f5b4e; font-size: 12px; }
  .chip { display: inline-block; padding: 2px 8px; border-radius: 16px; font-size: 12px; font-weight: 700; }
  .notice { margin-top: 12px; padding: 12px 16px; border-radius: 16px; font-weight: 700; }
  .draft { background: #e8e1c7; color: #5f5b4e; }
  .verified { background: #dee8ea; color: #0b5cad; }
  .paid, .approved { background: #e0ebcf; color: #256b29; }
  .pending { background: #f8e6bb; color: #7a5200; }
  .returned, .flag { background: #f6ddcf; color: #b3261e; }
  .updates { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr)); gap: 0 12px; }
  .quote { margin-top: 8px; padding-left: 12px; border-left: 3px solid #f6aa54; white-space: pre-line; }
  figure { position: relative; margin-bottom: 12px; overflow: hidden; border-radius: 12px; background: #252520; }
  figure img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: contain; }
  figcaption { position: absolute; inset: auto 0 0; padding: 6px 12px; background: rgb(0 0 0 / 66%); color: #fff; font-size: 12px; }
  @page { size: A4; margin: 14mm; }
  @media print {
    body, .card { background: none; }
    main { max-width: none; padding: 0; }
    button { display: none; }
  }
</style>
</head>
<body>
<main>{% block content %}{% endblock %}</main>
</body>
</html>
