{% extends "billing/page.html" %}
{% block title %}{{ words.expired_title }}{% endblock %}
{% block content %}
<div class="card">
  <h1>{{ words.expired_title }}</h1>
  <p>{{ words.expired_message }}</p>
</div>
{% endblock %}
