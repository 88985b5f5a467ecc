{% extends "admin/change_form.html" %}
{% load admin_urls %}

{% block pretitle %}
  {% if not is_popup %}
    {% url opts|admin_urlname:"changelist" as list_url %}
    <a class="back-link" href="{% add_preserved_filters list_url %}">‹ {{ opts.verbose_name_plural|capfirst }}</a>
  {% endif %}
{% endblock %}

{% block object-tools-items %}
  {% if user.agency_id and original.history_fields %}{{ block.super }}{% endif %}
{% endblock %}

{% block form_top %}
  <input type="hidden" name="_version" value="{{ adminform.form.stored_version }}">
{% endblock %}
