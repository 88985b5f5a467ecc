{% extends "admin/base_site.html" %}

{% block content_title %}{% endblock %}

{% block content %}
<div class="card empty">
  <strong>{{ title }}</strong>
  <a href="{% url 'admin:index' %}">Return to the back office</a>
</div>
{% endblock %}
