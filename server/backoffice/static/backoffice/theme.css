/* Nojor's colours, and the Django admin's variables in terms of them. The selectors repeat
   Django's, so that this later file overrides its light and dark values. */
:root,
html[data-theme="light"],
html[data-theme="dark"] {
  --brand: #f6aa54;
  --brand-pressed: #e8983c;
  --on-brand: #1a1408;
  --brand-text: light-dark(#8f4f00, #f6aa54);
  --brand-tint: light-dark(#f0dfbf, #3d3120);
  --background: light-dark(#efe9d3, #1a1a16);
  --surface: light-dark(#f9f4e4, #252520);
  --text: light-dark(#090908, #f0ede0);
  --text-muted: light-dark(#5f5b4e, #b0ad9f);
  --border: light-dark(#ddd6bd, #4a4840);
  --input-border: light-dark(#857e66, #7d7a6c);

  --primary: var(--surface);
  --secondary: var(--brand-text);
  --accent: var(--brand);
  --primary-fg: var(--text);
  --body-fg: var(--text);
  --body-bg: var(--surface);
  --body-quiet-color: var(--text-muted);
  --body-medium-color: var(--text);
  --body-loud-color: var(--text);
  --header-color: var(--on-brand);
  --header-bg: var(--brand);
  --header-link-color: var(--on-brand);
  --link-fg: var(--brand-text);
  --link-hover-color: var(--text);
  --link-selected-fg: var(--text);
  --hairline-color: var(--border);
  --border-color: var(--input-border);
  --error-fg: light-dark(#b3261e, #ff8a80);
  --message-success-bg: light-dark(#e0ebcf, #2a3626);
  --message-warning-bg: light-dark(#f8e6bb, #3e351c);
  --message-error-bg: light-dark(#f6ddcf, #3d2824);
  --darkened-bg: var(--surface);
  --selected-bg: var(--brand-tint);
  --selected-row: var(--brand-tint);
  --font-family-primary: system-ui, "Noto Sans", "Noto Sans Bengali", sans-serif;
  accent-color: var(--brand-text);
}

.blue { --tone: light-dark(#0b5cad, #64b5f6); --fill: light-dark(#dee8ea, #24333a); }
.teal { --tone: light-dark(#00666b, #5fd0d0); --fill: light-dark(#d9eadf, #213634); }
.violet { --tone: light-dark(#6a3fa8, #c3a6f5); --fill: light-dark(#ebe1e6, #352e3e); }
.amber { --tone: light-dark(#7a5200, #f0a500); --fill: var(--message-warning-bg); }
.green { --tone: light-dark(#256b29, #81c784); --fill: var(--message-success-bg); }
.red { --tone: var(--error-fg); --fill: var(--message-error-bg); }
.grey { --tone: var(--text-muted); --fill: light-dark(#e8e1c7, #34342d); }
