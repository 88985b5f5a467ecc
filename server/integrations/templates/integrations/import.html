{% extends "admin/base_site.html" %}

{% block content %}
<nav class="tabs" aria-label="Kind of record">
  {% for kind in kinds %}
    <a href="{% url 'admin:import' kind %}"{% if kind == importer.kind %} aria-current="page"{% endif %}>{{ kind|capfirst }}</a>
  {% endfor %}
</nav>

{% for message in form.file.errors %}
  <p class="notice red" role="alert"><strong>The file cannot be imported</strong>{{ message }}</p>
{% endfor %}
{% if plan.errors %}
  {% include "integrations/import_errors.html" %}
{% elif plan %}
  {% include "integrations/import_preview.html" %}
{% endif %}

{% if not upload_id %}
  <h2 class="section-title"><label for="{{ form.file.id_for_label }}">{% if plan %}Choose another file{% else %}Choose a file{% endif %}</label></h2>
  <form class="card upload" method="post" action="{% url 'admin:import' importer.kind %}" enctype="multipart/form-data">
    {% csrf_token %}
    <div>{{ form.file }}<p id="{{ form.file.auto_id }}_helptext">{{ form.file.help_text }}</p></div>
    <button class="button default">Preview</button>
  </form>

  <h2 class="section-title">Columns</h2>
  <div class="button-row">
    <a class="button" href="{% url 'admin:import_template' importer.kind 'xlsx' %}">Download XLSX template</a>
    <a class="button" href="{% url 'admin:import_template' importer.kind 'csv' %}">Download CSV template</a>
    <span class="quiet">An empty optional cell keeps the stored value.</span>
  </div>
  <div class="card table-card">
    <table>
      <thead><tr><th scope="col">Heading</th><th scope="col">Value</th><th scope="col">Content</th></tr></thead>
      <tbody>
        {% for column in importer.columns %}
          <tr>
            <th scope="row">{{ column.name }}</th>
            <td>{% if column.field.required %}<span class="chip amber">Required</span>{% else %}<span class="chip grey">Optional</span>{% endif %}</td>
            <td>{{ column.description }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endif %}
{% endblock %}
