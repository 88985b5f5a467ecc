@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body { color: #000; font: 1rem/1.45 system-ui, "Noto Sans", "Noto Sans Bengali", sans-serif; }

/* The common A4 stock of 3 by 7 labels. */
section { display: grid; grid-template-columns: repeat(3, 63.5mm); grid-auto-rows: 38.1mm; column-gap: 2.5mm; width: 210mm; padding: 15.1mm 7.2mm 0; background: #fff; }
section + section { break-before: page; }
figure { display: grid; grid-template: 29mm 1fr / 29mm minmax(0, 1fr); padding: 1.5mm 2.5mm 1.5mm 1mm; overflow: hidden; border: 0.1mm dashed #bbb; border-radius: 2mm; overflow-wrap: anywhere; }
img { width: 29mm; height: 29mm; }
figcaption { display: flex; flex-direction: column; justify-content: space-between; padding-top: 2mm; }
figcaption strong { display: -webkit-box; overflow: hidden; font-size: 9pt; -webkit-box-orient: vertical; -webkit-line-clamp: 3; }
small { font-size: 6.5pt; }
.agency { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
figure p { grid-column: 1 / -1; padding-left: 3.5mm; font-size: 10.5pt; line-height: 1.2; }
figure p.long-code { font-size: 5pt; }
code { font: inherit; font-family: ui-monospace, "Noto Sans Mono", monospace; font-weight: 700; }

@media screen {
  body { background: #efe9d3; }
  header { position: sticky; top: 0; display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 10px 24px; background: #f6aa54; color: #1a1408; font-size: 0.875rem; }
  header p { flex: 1 1 240px; }
  header strong { display: block; font-size: 1.25rem; font-weight: 800; }
  button { height: 44px; padding: 0 20px; border: 1px solid #1a1408; border-radius: 12px; background: none; color: inherit; font: inherit; font-weight: 700; cursor: pointer; }
  .primary { background: #1a1408; color: #f9f4e4; }
  main { overflow-x: auto; }
  section { height: 297mm; margin: 24px auto; border-radius: 4px; }
}
@media screen and (prefers-color-scheme: dark) {
  body { background: #1a1a16; }
}
@media print {
  header { display: none; }
}
