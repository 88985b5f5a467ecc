#container .secret { color: var(--text); font-size: 1.25rem; overflow-wrap: anywhere; user-select: all; }
.date-range { display: flex; flex-wrap: wrap; gap: 12px 20px; }
.date-range label { display: block; margin-bottom: 4px; font-weight: 700; }
.date-range > p { flex-basis: 100%; margin: 0; padding: 0; color: var(--text-muted); }
.downloads { display: flex; flex-wrap: wrap; justify-content: end; gap: 8px; }
.rows li > div > strong { font-size: 1rem; }
