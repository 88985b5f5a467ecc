{% extends "admin/base_site.html" %}

{% block content %}
<div class="card empty">
  <strong>Your account cannot open this page</strong>
  <a href="{% url 'admin:index' %}">Return to the back office</a>
</div>
{% endblock %}
