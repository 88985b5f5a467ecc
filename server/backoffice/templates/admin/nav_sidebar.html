<nav id="section-nav" aria-label="Sections">
  {% for section in available_apps %}
    <h2>{{ section.name }}</h2>
    {% for entry in section.models %}
      <a href="{{ entry.admin_url }}"{% if entry.admin_url in request.path %} aria-current="page"{% endif %}>{{ entry.name }}</a>
    {% endfor %}
  {% endfor %}
</nav>
