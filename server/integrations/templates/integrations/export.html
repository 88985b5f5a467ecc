{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'integrations/pages.css' %}">
{% endblock %}

{% block content %}
<form class="narrow" method="get">
  {# Enter in a date field would otherwise start the first download. #}
  <button disabled hidden></button>
  <p class="lead">CSV opens in a spreadsheet, and GeoJSON in a mapping program such as QGIS.</p>

  <div class="card date-range">
    {% for field in form %}
      <div><label for="{{ field.id_for_label }}">{{ field.label }}</label>{{ field }}{{ field.errors }}</div>
    {% endfor %}
    <p>Leave the dates empty to export everything. They do not limit assets, sites or projects.</p>
  </div>

  {% for section_title, datasets in sections.items %}
    <h2 class="section-title">{{ section_title }}</h2>
    <ul class="card rows">
      {% for dataset in datasets %}
        <li>
          <div><strong>{{ dataset.title }}</strong><p>{{ dataset.description }}</p></div>
          <div class="downloads">
            {% if "geojson" in dataset.file_formats %}
              <button class="button" formaction="{% url 'admin:export_file' dataset.name 'geojson' %}" aria-label="{{ dataset.title }} as GeoJSON">GeoJSON</button>
            {% endif %}
            <button class="button" formaction="{% url 'admin:export_file' dataset.name 'csv' %}" aria-label="{{ dataset.title }} as CSV">CSV</button>
          </div>
        </li>
      {% endfor %}
    </ul>
  {% endfor %}
</form>
{% endblock %}
