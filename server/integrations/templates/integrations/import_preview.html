<h2 class="section-title">Preview of {{ file_name }}</h2>
<div class="statistics">
  <div class="card"><strong>{{ plan.created|length|floatformat:"g" }}</strong> to add</div>
  <div class="card"><strong>{{ plan.updated|length|floatformat:"g" }}</strong> to update</div>
  <div class="card"><strong>{{ plan.unchanged_count|floatformat:"g" }}</strong> unchanged</div>
</div>

{% if plan.ignored_titles %}
  <p class="notice amber"><strong>These columns are ignored</strong>{{ plan.ignored_titles|join:", " }}</p>
{% endif %}
{% if outside_row_numbers %}
  <p class="notice amber">
    <strong>{{ outside_row_numbers|length|floatformat:"g" }} row{{ outside_row_numbers|pluralize:" is,s are" }} outside the agency's boundary</strong>
    Check the coordinates in row{{ outside_row_numbers|pluralize }} {{ outside_row_numbers|slice:":20"|join:", " }}{% if outside_row_numbers|length > 20 %} and others{% endif %}.
  </p>
{% endif %}

{% if upload_id %}
  <form class="button-row" method="post" action="{% url 'admin:import_confirm' importer.kind upload_id %}">
    {% csrf_token %}
    <button class="button default">Confirm import</button>
    <a class="button" href="{% url 'admin:import' importer.kind %}">Cancel</a>
    {% if shown_rows|length < plan.changes|length %}<span class="quiet">These are the first {{ shown_rows|length }} changes.</span>{% endif %}
  </form>
  <div class="card table-card">
    <table aria-label="Changes">
      <thead>
        <tr>
          <th scope="col">Row</th><th scope="col">Change</th>
          {% for column in importer.columns %}<th scope="col">{{ column.name }}</th>{% endfor %}
        </tr>
      </thead>
      <tbody>
        {% for row in shown_rows %}
          <tr>
            <th scope="row">{{ row.number }}</th>
            <td>{% if row.is_new %}<span class="chip green">Add</span>{% else %}<span class="chip blue">Update</span>{% endif %}</td>
            {% for cell in row.cells %}
              <td>
                {% if cell.is_changed %}
                  <del class="quiet">{{ cell.previous_value|default_if_none:"" }}</del> <strong>{{ cell.value }}</strong>
                {% else %}
                  {{ cell.value|default_if_none:"" }}
                {% endif %}
              </td>
            {% endfor %}
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% else %}
  <p class="notice green"><strong>Nothing to change</strong>Every row already matches its record.</p>
{% endif %}
