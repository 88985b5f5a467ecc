{% extends "admin/change_form.html" %}

{% block content %}
  {{ block.super }}
  {% if related_lists and not is_popup %}
    <h2 class="section-title">In this project</h2>
    <ul class="card rows">
      {% for related in related_lists %}
        <li>
          <div><a href="{{ related.list_url }}">{{ related.name|capfirst }}</a><p>{{ related.count|default:"None yet" }}</p></div>
          {% if has_add_permission %}
            <a class="button" href="{{ related.add_url }}" aria-label="Add to {{ related.name }}">Add</a>
          {% endif %}
        </li>
      {% endfor %}
    </ul>
  {% endif %}
{% endblock %}
