<p class="notice red" role="alert">
  <strong>{{ plan.error_row_count|floatformat:"g" }} row{{ plan.error_row_count|pluralize:" has,s have" }} errors, so nothing was imported</strong>
  Correct them in {{ file_name|default:"the file" }}, then preview it again.
  {% if shown_errors|length < plan.errors|length %}These are the first {{ shown_errors|length }} errors.{% endif %}
</p>
<div class="card table-card">
  <table aria-label="Errors">
    <thead><tr><th scope="col">Row</th><th scope="col">Column</th><th scope="col">Problem</th></tr></thead>
    <tbody>
      {% for error in shown_errors %}
        <tr><th scope="row">{{ error.row_number }}</th><td>{{ error.column_name|default:"—" }}</td><td>{{ error.message }}</td></tr>
      {% endfor %}
    </tbody>
  </table>
</div>
