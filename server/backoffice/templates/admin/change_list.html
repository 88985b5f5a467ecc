{% extends "admin/change_list.html" %}

{% block title %}{{ opts.verbose_name_plural|capfirst }} · Nojor{% endblock %}

{% block content_title %}
  <h1>{{ opts.verbose_name_plural|capfirst }}</h1>
  <p class="lead">{{ cl.model_admin.description }}</p>
{% endblock %}

{% block object-tools-items %}
  {% if cl.model_admin.import_kind and has_add_permission and user.agency_id %}
    <li><a href="{% url 'admin:import' cl.model_admin.import_kind %}">Import {{ cl.model_admin.import_kind }}</a></li>
  {% endif %}
  {{ block.super }}
{% endblock %}

{% block result_list %}
  {% if cl.result_count %}
    {{ block.super }}
  {% else %}
    <div class="card empty">
      {% if cl.params %}
        <strong>Nothing matches</strong>
        <a href="?">Clear the search and filters</a>
      {% else %}
        <strong>No {{ opts.verbose_name_plural }} yet</strong>
        {% if has_add_permission %}Add the first one with the button above.{% else %}New records appear here.{% endif %}
      {% endif %}
    </div>
  {% endif %}
{% endblock %}

{% block pagination %}
  {% if cl.result_count %}{{ block.super }}{% endif %}
  {% if cl.paginator.is_capped %}
    <p class="lead">The list stops at 10,000 rows. Search or filter to reach the others.</p>
  {% endif %}
{% endblock %}
