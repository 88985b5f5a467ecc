/* The page frame, lists and forms of the Django admin, restyled. */
body { background: var(--background); line-height: 1.5; }

#header { flex-direction: row; flex-wrap: wrap; gap: 8px 16px; padding: 10px 24px; }
.brand { display: flex; align-items: center; gap: 8px; line-height: 1.3; }
.brand img { width: 44px; height: 44px; }
.brand strong { display: block; font-size: 1.25rem; font-weight: 800; }
#user-tools { display: flex; flex-wrap: wrap; align-items: center; gap: 0 16px; padding: 0; font-size: 0.875rem; letter-spacing: 0; text-transform: none; }
#user-tools a, #logout-form button { border: 0; font-size: inherit; font-weight: 400; letter-spacing: 0; text-transform: none; }
#user-tools a:hover, #logout-form button:hover { margin: 0; border: 0; text-decoration: underline; }
.theme-toggle svg { color: var(--brand); }

.main { display: flex; }
.main > .content { flex: 1; min-width: 0; }
#section-nav { flex: none; width: 176px; padding: 8px 0 24px 16px; }
#section-nav hr { margin: 4px 12px; }
#section-nav h2 { margin: 8px 12px 0; color: var(--text-muted); font-size: 0.75rem; }
#section-nav a { display: block; padding: 3px 12px; border-radius: 99px; color: var(--text); }
#section-nav a:hover { background: var(--brand-tint); }
#section-nav a[aria-current] { background: var(--brand); color: var(--on-brand); font-weight: 700; }

#content { position: relative; padding: 24px; }
#content-main { float: none; }
#content h1 { margin: 0 0 16px; color: var(--text); font-size: 1.5rem; font-weight: 800; overflow-wrap: anywhere; }
.change-form #content { max-width: 920px; }
.change-form #content h1 { margin-right: 120px; }
#content .lead { margin: 0 0 16px; padding: 0; color: var(--text-muted); }
#content h1 + .lead { margin-top: -12px; }
.object-tools { position: absolute; top: 24px; right: 24px; display: flex; gap: 8px; margin: 0; }
.object-tools li { height: auto; margin: 0; }
ul.messagelist li { margin: 16px 24px 0; padding: 12px 16px 12px 44px; border-radius: 12px; background-position: 16px 15px; font-size: 0.875rem; }

/* Lists */
#changelist { gap: 20px; background: none; }
#changelist .changelist-form-container { min-width: 0; }
#changelist #toolbar { margin: 0 0 12px; padding: 0; border: 0; background: none; }
#changelist-search > div:first-child { display: flex; align-items: center; gap: 8px; }
#changelist-search label { position: absolute; width: 1px; height: 1px; overflow: hidden; }
#toolbar #searchbar { flex: 1; min-width: 0; max-width: 420px; height: 40px; padding: 0 12px; border-radius: 12px; }
#changelist-search .help { padding: 4px 0 0; }
#changelist-search br, #changelist-search .quiet { display: none; }
#changelist .actions { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; padding: 0 0 12px; background: none; }
#changelist .actions label { display: flex; align-items: center; }
#changelist .actions select { height: 40px; margin: 0 0 0 4px; padding: 0 12px; border-radius: 12px; }
#changelist .results { border-radius: 16px; background: var(--surface); }
thead th { padding: 10px 12px; font-size: 0.75rem; font-weight: 700; text-transform: none; }
table thead th .text span, table thead th .text a { padding: 10px 12px; }
#changelist table thead th, #changelist tbody .nowrap:not([class*="_date"]) { white-space: normal; }
#changelist tbody :is(.field-qr_code, .field-external_ref, .field-number, .field-format_number, .field-contract) { white-space: nowrap; }
#changelist tbody :is(.field-at, [class*="_at "]) { min-width: 90px; }
table thead th.sorted { background: var(--surface); }
tbody td, tbody th { padding: 10px 12px; font-size: 0.875rem; line-height: 1.5; vertical-align: middle; }
tbody tr:last-child > * { border-bottom: 0; }
#changelist tbody th a { color: var(--text); font-weight: 700; }
#changelist tbody th a:hover { color: var(--brand-text); }
#changelist .paginator { padding: 12px 0; border: 0; background: none; }
.paginator a:link, .paginator a:visited, .paginator .this-page { padding: 6px 12px; border-radius: 99px; background: var(--surface); color: var(--text); }
.paginator .this-page, .paginator a:hover { background: var(--brand); color: var(--on-brand); }
#changelist-filter { flex-basis: 200px; margin: 0; padding-bottom: 8px; border-radius: 16px; }
#changelist-filter h2 { padding: 12px 16px 4px; background: none; color: var(--text); font-size: 1rem; font-weight: 800; letter-spacing: 0; text-transform: none; }
#changelist-filter details summary { display: flex; justify-content: space-between; font-weight: 700; cursor: pointer; }
#changelist-filter details > summary::before { content: "›"; order: 1; rotate: 90deg; }
#changelist-filter details[open] > summary::before { content: "›"; rotate: -90deg; }
#changelist-filter ul { max-height: 480px; margin: 4px 0; padding: 0 8px 8px; overflow-y: auto; }
#changelist-filter li, #changelist-filter li.selected { margin: 0; padding: 2px 8px; border: 0; border-radius: 12px; }
#changelist-filter li.selected { background: var(--brand-tint); font-weight: 700; }

/* Forms */
.change-form .module, #content-main > form fieldset.module { box-sizing: border-box; margin-bottom: 16px; padding: 8px 12px; border-radius: 16px; background: var(--surface); }
.module h2, .inline-group h2, .inline-related h3 { padding: 10px; border: 0; background: none; color: var(--text); font-size: 1rem; font-weight: 800; text-transform: none; }
.inline-related h3 { border-top: 1px solid var(--border); font-size: 0.875rem; }
.change-form .inline-related .module { margin: 0; padding: 0; }
.form-row { padding: 8px 10px; border: 0; font-size: 0.875rem; }
.aligned label { padding-top: 9px; }
.aligned label + div.readonly { flex: 1; padding: 9px 0 0; }
.form-row:has(.readonly) { padding-block: 0; }
.aligned .vCheckboxLabel, .aligned ul label, .aligned div[id] > div > label { padding-top: 0; }
.aligned div[id] > div > label { width: auto; padding-bottom: 6px; font-weight: 400; }
.help, form div.help, form div.help li { font-size: 0.75rem; }
input[type="text"], input[type="password"], input[type="email"], input[type="date"], textarea, select, .form-row select { box-sizing: border-box; max-width: 100%; min-height: 40px; padding: 8px 12px; border: 1px solid var(--input-border); border-radius: 12px; background: var(--surface); color: var(--text); font-size: 0.875rem; }
.form-row :is(input[type="text"], input[type="password"], input[type="email"]) { width: 360px; }
.form-row input.number-input { width: 160px; }
.form-multiline input[type="text"]:not(.number-input), .form-multiline textarea, .tabular .form-row input[type="text"] { width: 220px; }
:is(input, textarea, select, button, a):focus-visible { outline: 2px solid var(--brand-text); outline-offset: 1px; }
.form-multiline > div { flex: 1 1 0; }
.form-multiline .flex-container label { min-width: 120px; width: 120px; }
.form-multiline div.help { margin-left: 120px !important; }
.related-widget-wrapper { align-items: center; }
.related-widget-wrapper-link img { filter: grayscale(1); }
.select2-container { min-width: min(360px, 70vw); }
.select2-container--admin-autocomplete .select2-selection--single { height: 40px !important; padding: 5px 4px; border-radius: 12px; }
.select2-container--admin-autocomplete .select2-selection--single .select2-selection__arrow { top: 6px; right: 6px; }
.select2-container--admin-autocomplete .select2-results__option--highlighted[aria-selected] { background: var(--brand); color: var(--on-brand); }
.inline-group .tabular td.original p { display: none; }
.inline-group .tabular tr.has_original td { padding-top: 8px; }
.inline-group div.add-row, .inline-group .tabular tr.add-row td { border: 0; }
.submit-row { margin: 0; padding: 0; border: 0; background: none; }
.errornote { border: 0; border-radius: 12px; background: var(--message-error-bg); font-size: 0.875rem; }
ul.errorlist { background: none; }
.form-row.errors { display: flex; flex-direction: column-reverse; gap: 4px; border: 0; }
.form-row [aria-invalid="true"] { border-color: var(--error-fg) !important; }
/* Django shows a read-only boolean as a red or green icon, which reads as an error or a success. */
.readonly > img:is([alt="True"], [alt="False"]) { display: none; }
.readonly:has(> img[alt="True"])::after { content: "Yes"; }
.readonly:has(> img[alt="False"])::after { content: "No"; }
.readonly:empty::after { content: "—"; }

/* Log in */
.login { background: var(--background); }
.login #container { width: min(400px, 100% - 32px); min-width: 0; overflow: hidden; border: 0; border-radius: 24px; box-shadow: none; }
.login #header { justify-content: flex-start; padding: 16px 20px; }
.login .form-row #id_username, .login .form-row #id_password { padding: 8px 12px; }
.login .submit-row input { width: 100%; background: var(--brand); border-color: var(--brand); color: var(--on-brand); }

@media (max-width: 1024px) {
  #section-nav { display: none; }
  .object-tools { position: static; float: none; margin-bottom: 16px; }
  .change-form #content h1 { margin-right: 0; }
}
@media (max-width: 767px) {
  #header, #content { padding: 12px 16px; }
  #changelist { flex-direction: column; align-items: stretch; }
  #changelist-filter { flex-basis: auto; }
  #toolbar #searchbar, .object-tools li + li { margin-left: 0; }
  .change-form .module, #content-main > form fieldset.module { min-width: 0; }
  .aligned .form-row { padding: 8px 4px; }
  .aligned .form-row > div { width: auto; max-width: 100%; }
  .aligned label { padding: 0 0 4px; font-size: 0.875rem; }
  .aligned label + div.readonly { padding: 0; }
  .form-multiline div.help { margin-left: 0 !important; }
  .select2-container { min-width: 0; width: 100% !important; }
}
