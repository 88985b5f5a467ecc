{% extends "reports/share_base.html" %}
{% block title %}{{ strings.not_found }}{% endblock %}
{% block content %}
<div class="state">
  <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="10" cy="10" r="7"/><path d="M15 15l6 6"/></svg>
  <h1>{{ strings.not_found }}</h1>
  <p class="muted">{{ strings.not_found_hint }}</p>
</div>
{% endblock %}
