<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta name="robots" content="noindex">
<title>{% block title %}{% endblock %}</title>
<style>
  :root {
    --background: #efe9d3; --surface: #f9f4e4; --text: #090908; --muted: #5f5b4e; --border: #ddd6bd;
    --blue: #0b5cad; --green: #256b29; --amber: #7a5200; --red: #b3261e;
    --blue-fill: #dee8ea; --green-fill: #e0ebcf; --amber-fill: #f8e6bb; --red-fill: #f6ddcf; --grey-fill: #e8e1c7;
  }
  /* Limited to `screen`, so that the page prints light. */
  @media screen and (prefers-color-scheme: dark) {
    :root {
      color-scheme: dark;
      --background: #1a1a16; --surface: #252520; --text: #f0ede0; --muted: #b0ad9f; --border: #4a4840;
      --blue: #64b5f6; --green: #81c784; --amber: #f0a500; --red: #ff8a80;
      --blue-fill: #24333a; --green-fill: #2a3626; --amber-fill: #3e351c; --red-fill: #3d2824; --grey-fill: #34342d;
    }
  }
  * { box-sizing: border-box; print-color-adjust: exact; }
  body { margin: 0; background: var(--background); color: var(--text); font: 0.875rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  main { max-width: 780px; margin: 0 auto; padding: 20px; }
  header, .line { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 0 12px; }
  h1 { margin: 0; font-size: 1.5rem; font-weight: 800; }
  h2 { margin: 20px 0 0; scroll-margin-top: 20px; padding-left: 8px; border-left: 3px solid #f6aa54; font-size: 1rem; font-weight: 800; break-after: avoid; }
  p, dl, dd, figure { margin: 0; }
  dd { margin-left: auto; font-weight: 700; text-align: right; }
  button { min-height: 48px; margin-top: 8px; padding: 0 16px; border: 0; border-radius: 12px; background: #f6aa54; color: #1a1408; font: inherit; font-weight: 700; }
  footer { margin-top: 20px; }
  .card { margin-top: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); break-inside: avoid; }
  .line { padding: 3px 0; }
  .total { margin-top: 4px; padding-top: 8px; border-top: 1px solid var(--border); font-size: 1rem; font-weight: 700; }
  .amount { font-size: min(2.125rem, 8.5vw); font-weight: 800; }
  .muted { color: var(--muted); font-size: 0.75rem; }
  .chip { display: inline-block; padding: 2px 8px; border-radius: 16px; font-size: 0.75rem; font-weight: 700; }
  .notice { margin-top: 12px; padding: 12px 16px; border-radius: 16px; font-weight: 700; }
  .draft { background: var(--grey-fill); color: var(--muted); }
  .verified { background: var(--blue-fill); color: var(--blue); }
  .paid, .approved { background: var(--green-fill); color: var(--green); }
  .pending { background: var(--amber-fill); color: var(--amber); }
  .returned, .flag { background: var(--red-fill); color: var(--red); }
  .updates { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 280px), 1fr)); gap: 0 12px; }
  .quote { margin-top: 8px; padding-left: 12px; border-left: 3px solid #f6aa54; white-space: pre-line; }
  figure { position: relative; margin-bottom: 12px; overflow: hidden; border-radius: 12px; background: #252520; }
  figure img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: contain; }
  figcaption { position: absolute; inset: auto 0 0; padding: 6px 12px; background: rgb(0 0 0 / 66%); color: #fff; font-size: 0.75rem; }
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
