:root {
  color-scheme: light dark;
  --brand: #f6aa54; --on-brand: #1a1408;
  --background: #efe9d3; --surface: #f9f4e4; --text: #090908; --muted: #5f5b4e;
  --border: #ddd6bd; --outline: #857e66;
}
.submitted { --tone: #0b5cad; --fill: #dee8ea; }
.acknowledged { --tone: #00666b; --fill: #d9eadf; }
.assigned { --tone: #6a3fa8; --fill: #ebe1e6; }
.in_progress { --tone: #7a5200; --fill: #f8e6bb; }
.fixed { --tone: #256b29; --fill: #e0ebcf; }
.rejected { --tone: #b3261e; --fill: #f6ddcf; }
.duplicate { --tone: #5f5b4e; --fill: #e8e1c7; }
@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1a16; --surface: #252520; --text: #f0ede0; --muted: #b0ad9f;
    --border: #4a4840; --outline: #7d7a6c;
  }
  .submitted { --tone: #64b5f6; --fill: #24333a; }
  .acknowledged { --tone: #5fd0d0; --fill: #213634; }
  .assigned { --tone: #c3a6f5; --fill: #352e3e; }
  .in_progress { --tone: #f0a500; --fill: #3e351c; }
  .fixed { --tone: #81c784; --fill: #2a3626; }
  .rejected { --tone: #ff8a80; --fill: #3d2824; }
  .duplicate { --tone: #b0ad9f; --fill: #34342d; }
}

* { box-sizing: border-box; margin: 0; }
body {
  max-width: 560px; margin: 0 auto; padding: 20px;
  background: var(--background); color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere;
}
a { color: inherit; font-weight: 700; text-decoration: none; }
img { display: block; width: 100%; aspect-ratio: 4 / 3; object-fit: cover; border-radius: 16px; }
h1 { font-size: 1.5rem; font-weight: 800; }
h2 { margin-top: 8px; padding-left: 8px; border-left: 3px solid var(--brand); font-size: 1rem; font-weight: 800; }
main { display: grid; grid-template-columns: 100%; gap: 12px; margin-top: 16px; }

header, .heading { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
header { padding: 12px 16px 12px 20px; border-radius: 24px; background: var(--brand); color: var(--on-brand); font-size: 0.875rem; }
header strong { display: block; font-size: 1.5rem; font-weight: 800; }
header a { flex: none; padding: 14px 12px; border-radius: 99px; background: rgb(255 255 255 / 35%); }

.photos { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory; }
.photos a { flex: 1 0 88%; scroll-snap-align: start; }
.state { display: grid; justify-items: center; gap: 8px; padding: 64px 12px; text-align: center; }
.state svg { width: 80px; padding: 20px; border-radius: 24px; background: var(--surface); fill: none; stroke: var(--muted); stroke-width: 2; stroke-linecap: round; }
.muted { color: var(--muted); font-size: 0.875rem; }
.text { white-space: pre-line; }
.chip { flex: none; padding: 4px 12px; border-radius: 99px; background: var(--fill); color: var(--tone); font-size: 0.875rem; font-weight: 700; }
.button { padding: 13px 16px; border: 1px solid var(--outline); border-radius: 12px; text-align: center; }
.primary { border-color: var(--brand); background: var(--brand); color: var(--on-brand); }

.card { padding: 16px 16px 0 22px; border-radius: 16px; background: var(--surface); list-style: none; }
.card li { position: relative; padding: 0 0 16px 22px; }
.card li::before { content: ""; position: absolute; top: 6px; left: -5px; width: 12px; height: 12px; border-radius: 50%; background: var(--tone); }
.card li:not(:last-child)::after { content: ""; position: absolute; top: 22px; bottom: -2px; left: 0; width: 2px; background: var(--border); }
.card img { margin-top: 8px; border-radius: 12px; }
