<nav id="section-nav" aria-label="Sections">
  {% for section in available_apps %}
    {% if section.models|length > 1 %}<h2>{{ section.name }}</h2>{% else %}<hr>{% endif %}
    {% for entry in section.models %}
      <a href="{{ entry.admin_url }}"{% if entry.admin_url in request.path %} aria-current="page"{% endif %}>{{ entry.name }}</a>
    {% endfor %}
  {% endfor %}
</nav>
