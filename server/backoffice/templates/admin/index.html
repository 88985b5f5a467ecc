{% extends "admin/base_site.html" %}

{% block nav-sidebar %}{% endblock %}

{% block content %}
<div class="sections">
  {% for section in app_list %}
    <section>
      <h2 class="section-title">{{ section.name }}</h2>
      <ul class="card rows">
        {% for entry in section.models %}
          <li>
            <div><a href="{{ entry.admin_url }}">{{ entry.name }}</a><p>{{ entry.description }}</p></div>
            {% if entry.add_url %}
              <a class="button" href="{{ entry.add_url }}" aria-label="Add to {{ entry.name|lower }}">Add</a>
            {% endif %}
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endfor %}
</div>
{% endblock %}
