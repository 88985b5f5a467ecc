<a href="{% url 'admin:password_change' %}">Change password</a>
<form id="logout-form" method="post" action="{% url 'admin:logout' %}">
  {% csrf_token %}<button type="submit">Log out</button>
</form>
{% include "admin/color_theme_toggle.html" %}
