<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · {{ strings.app_name }}</title>
  {% block meta %}{% endblock %}
  <style>{% include "reports/share.css" %}</style>
</head>
<body>
  <header>
    <p><strong>{{ strings.app_name }}</strong>{{ strings.tagline }}</p>
    <a href="?lang={{ other_language }}" lang="{{ other_language }}">{{ other_language_name }}</a>
  </header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
