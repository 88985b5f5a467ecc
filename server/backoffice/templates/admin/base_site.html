{% extends "admin/base.html" %}
{% load static %}

{% block title %}{{ title }} · Nojor{% endblock %}

{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'backoffice/theme.css' %}">
  <link rel="stylesheet" href="{% static 'backoffice/layout.css' %}">
  <link rel="stylesheet" href="{% static 'backoffice/components.css' %}">
  <script src="{% static 'backoffice/upload-limit.js' %}" defer></script>
  <script src="{% static 'backoffice/autocomplete-labels.js' %}" defer></script>
  <link rel="icon" href="{% static 'backoffice/icon.svg' %}">
{% endblock %}

{% block branding %}
  <a class="brand" href="{% url 'admin:index' %}">
    <img src="{% static 'backoffice/icon.svg' %}" alt="">
    <span><strong>Nojor</strong>{{ user.agency|default:"Back office" }}</span>
  </a>
{% endblock %}

{% block welcome-msg %}
  <strong>{{ user.name }}</strong>
  {% if user.is_read_only %}<span class="chip grey">View only</span>{% endif %}
{% endblock %}

{% block userlinks %}{% include "admin/user_links.html" %}{% endblock %}

{% block nav-breadcrumbs %}{% endblock %}
