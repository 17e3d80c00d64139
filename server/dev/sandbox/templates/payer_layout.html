<!doctype html>
<html lang="{{ language }}" dir="{{ direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %}</title>
  <link rel="icon" href="data:,">
  <link rel="stylesheet" href="/static/base.css">
  <link rel="stylesheet" href="/static/payer.css">
  {% block script %}{% endblock %}
</head>
<body{% if settings %} data-settings='{{ settings | tojson }}'{% endif %}>
  {% block content %}{% endblock %}
</body>
</html>
