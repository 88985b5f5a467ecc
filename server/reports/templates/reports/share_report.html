{% extends "reports/share_base.html" %}
{% block title %}{{ category }} · {{ status_name }}{% endblock %}

{% block meta %}
<meta property="og:type" content="article">
<meta property="og:site_name" content="{{ strings.app_name }}">
<meta property="og:title" content="{{ category }} · {{ status_name }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:url" content="{{ origin }}/r/{{ report_id }}">
{% if photo_paths %}
<meta property="og:image" content="{{ origin }}{{ photo_paths.0 }}">
<meta name="twitter:card" content="summary_large_image">
{% endif %}
{% endblock %}

{% block content %}
{% if photo_paths %}
<div class="photos">
  {% for path in photo_paths %}
  <a href="{{ path }}"><img src="{{ path }}" alt="{{ strings.report_photo }}"></a>
  {% endfor %}
</div>
{% endif %}

<div class="heading">
  <div>
    <h1>{{ category }}</h1>
    <p class="muted">{{ reported_time }}</p>
  </div>
  <span class="chip {{ status }}">{{ status_name }}</span>
</div>
<p class="text" dir="auto">{{ description }}</p>

<a class="button primary" href="nojor://reports/{{ report_id }}">{{ strings.open_in_app }}</a>
{% if duplicate_of %}
<a class="button" href="/r/{{ duplicate_of }}?lang={{ language }}">{{ strings.open_original }}</a>
{% endif %}

<h2>{{ strings.progress }}</h2>
<ol class="card">
  {% for step in steps %}
  <li class="{{ step.status }}">
    <strong>{{ step.title }}</strong>
    <p class="muted">{{ step.time }}{% if step.agency %} · {{ step.agency }}{% endif %}</p>
    {% if step.note %}<p class="text" dir="auto">{{ step.note }}</p>{% endif %}
    {% if forloop.last and completion_photo_path %}
    <img src="{{ completion_photo_path }}" alt="{{ strings.completion_photo }}" loading="lazy">
    {% endif %}
  </li>
  {% endfor %}
</ol>

<h2>{{ strings.location }}</h2>
<a class="button" rel="noreferrer" href="https://www.openstreetmap.org/?mlat={{ lat }}&amp;mlon={{ lng }}&amp;zoom=18">{{ strings.open_map }}</a>
{% endblock %}
