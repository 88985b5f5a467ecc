{% extends "registration/password_change_form.html" %}

{% block userlinks %}{% include "admin/user_links.html" %}{% endblock %}
