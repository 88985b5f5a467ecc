{% extends "reports/share_base.html" %}
{% block title %}{{ strings.not_found }}{% endblock %}
{% block content %}
<h1>{{ strings.not_found }}</h1>
<p class="muted">{{ strings.not_found_hint }}</p>
{% endblock %}
