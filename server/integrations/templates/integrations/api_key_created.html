{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'integrations/pages.css' %}">
{% endblock %}

{% block content %}
<div class="narrow">
  <p class="notice amber">
    <strong>Copy this key now</strong>
    Nojor cannot show it again. If it is lost, revoke it and add another.
  </p>
  <div class="card"><code class="secret">{{ api_key.secret }}</code></div>

  <h2 class="section-title">For the person who connects the system</h2>
  <div class="card">
    <dl class="pairs">
      <dt>Change feed</dt>
      <dd><code>{{ origin }}integration/changes</code></dd>
      <dt>Open311</dt>
      <dd><code>{{ origin }}open311/v2/</code></dd>
      <dt>Open311 jurisdiction</dt>
      <dd><code>{{ api_key.agency_id }}</code></dd>
    </dl>
  </div>
  <div class="button-row">
    <a class="button default" href="{% url 'admin:integrations_apikey_changelist' %}">I have copied the key</a>
  </div>
</div>
{% endblock %}
