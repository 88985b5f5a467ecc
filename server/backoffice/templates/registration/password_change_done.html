{% extends "registration/password_change_done.html" %}

{% block userlinks %}{% include "admin/user_links.html" %}{% endblock %}
