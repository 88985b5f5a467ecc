/* Buttons, and the parts that the back office's own templates use. */
#container :is(.button, input[type="submit"], .object-tools a, .submit-row a.closelink) {
  display: inline-flex; align-items: center; justify-content: center; box-sizing: border-box;
  height: 40px; margin: 0; padding: 0 16px; border: 1px solid var(--input-border); border-radius: 12px;
  background: none; color: var(--text); font-size: 0.875rem; font-weight: 700;
  letter-spacing: 0; text-transform: none; white-space: nowrap; box-shadow: none; cursor: pointer;
}
#container :is(.button, input[type="submit"], .object-tools a, .submit-row a.closelink):hover { background: var(--brand-tint); }
html #container :is(.button.default, input[type="submit"].default, .object-tools a.addlink, .login .submit-row input) { border-color: var(--brand); background: var(--brand); color: var(--on-brand); }
html #container :is(.button.default, input[type="submit"].default, .object-tools a.addlink, .login .submit-row input):hover { background: var(--brand-pressed); }
input[type="file"] { padding: 0; }
::file-selector-button { height: 40px; margin-right: 12px; padding: 0 16px; border: 1px solid var(--input-border); border-radius: 12px; background: none; color: var(--text); font: inherit; font-weight: 700; cursor: pointer; }
.button-row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; margin: 16px 0; }
.back-link { font-weight: 700; }

.card { padding: 16px; overflow-x: auto; border-radius: 16px; background: var(--surface); }
.card table { width: 100%; }
.table-card { padding: 0; }
.narrow { max-width: 920px; }
.empty { display: grid; gap: 4px; padding: 56px 24px; color: var(--text-muted); text-align: center; }
.empty strong { color: var(--text); font-size: 1rem; }

.sections { columns: 340px; column-gap: 20px; }
.sections section { padding-bottom: 20px; break-inside: avoid; }
.sections .section-title { margin-top: 0; }
.section-title { margin: 24px 0 8px; padding-left: 8px; border-left: 3px solid var(--brand); font-size: 1rem; font-weight: 800; line-height: 18px; }
ul.rows { margin: 0; padding: 0; }
ul.rows li { display: flex; align-items: center; justify-content: space-between; gap: 12px; padding: 12px 16px; list-style: none; }
ul.rows li + li { border-top: 1px solid var(--border); }
ul.rows li div a { color: var(--text); font-size: 1rem; font-weight: 700; }
ul.rows li div a:hover { color: var(--brand-text); }
ul.rows p { margin: 0; color: var(--text-muted); }

.chip { display: inline-block; padding: 2px 10px; border-radius: 99px; background: var(--fill); color: var(--tone); font-size: 0.75rem; font-weight: 700; white-space: nowrap; }
.notice { margin: 0 0 12px; padding: 12px 16px; border-radius: 16px; background: var(--fill); overflow-wrap: anywhere; }
.notice strong { display: block; color: var(--tone); }
.statistics { display: flex; flex-wrap: wrap; gap: 12px; margin-bottom: 12px; }
.statistics .card { flex: 1; min-width: 80px; color: var(--text-muted); }
.statistics strong { display: block; color: var(--text); font-size: 2.125rem; font-weight: 800; line-height: 1.2; }

.progress { white-space: nowrap; }
progress { width: 64px; height: 8px; overflow: hidden; border: 0; border-radius: 99px; background: var(--border); vertical-align: middle; appearance: none; }
progress::-webkit-progress-bar { background: var(--border); }
progress::-webkit-progress-value { background: var(--brand); }
progress::-moz-progress-bar { background: var(--brand); }

#content .pairs { display: grid; grid-template-columns: fit-content(50%) 1fr; gap: 2px 12px; margin: 0; padding: 0; overflow-wrap: break-word; }
.pairs dt, .pairs dd { font-size: 0.875rem; }
.pairs dt { margin: 0; color: var(--text-muted); font-weight: 400; }
.pairs dd { margin: 0; padding: 0; }
#content .results .pairs { display: block; min-width: 160px; }
.results .pairs dt { font-size: 0.75rem; }
.photo { width: min(240px, 100%); margin: 0 8px 8px 0; border-radius: 12px; vertical-align: top; }
.stamped { position: relative; width: min(400px, 100%); margin: 0 0 8px; overflow: hidden; border-radius: 12px; }
.stamped .photo { width: 100%; margin: 0; }
.stamped figcaption { position: absolute; inset: auto 0 0; display: grid; padding: 6px 12px; background: rgb(0 0 0 / 66%); color: #fff; font-size: 0.75rem; }
.thumbnail { display: block; width: 48px; height: 48px; border-radius: 12px; object-fit: cover; }
.boundary { display: block; width: 200px; height: 200px; overflow: visible; fill: var(--brand-tint); stroke: var(--brand-text); stroke-width: 1.5; }

.tabs { display: flex; flex-wrap: wrap; gap: 8px; margin-bottom: 16px; }
.tabs a:any-link { padding: 8px 16px; border: 1px solid var(--border); border-radius: 99px; background: var(--surface); color: var(--text); font-weight: 700; }
.tabs a[aria-current] { border-color: var(--brand); background: var(--brand); color: var(--on-brand); }
.upload { display: flex; flex-wrap: wrap; align-items: start; justify-content: space-between; gap: 12px; }
.upload p { margin: 8px 0 0; color: var(--text-muted); }
