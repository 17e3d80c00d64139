{#
  Every public page extends this and is rendered by `checkout.rendering.render_public_page`.
  The policy refuses inline scripts and style attributes: use the classes of static/*.css.
  They are inlined, which saves a round trip before the first paint.
#}
<!doctype html>
<html lang="{{ get_language() }}" dir="{{ get_text_direction() }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="format-detection" content="telephone=no">
  <meta name="theme-color" content="{{ brand_color }}">
  <title>{% block title %}{% endblock %} · {{ merchant.name if merchant else _("Wasla") }}</title>
  <link rel="icon" href="{{ merchant.logo_url if merchant and merchant.logo_url else url_for('static', filename='icon.svg') }}">
  {% block head %}{% endblock %}
  <style nonce="{{ style_nonce }}">
    {% include "static/base.css" %}
    {% include "static/page.css" %}
    {% include "static/documents.css" %}
    {% block styles %}{% endblock %}
    :root { --brand: {{ brand_color }}; --on-brand: {{ brand_text_color }}; }
  </style>
</head>
<body>
  <div class="page {% block page_class %}{% endblock %}">
    <header class="header">
      <div class="merchant">
        {% if not merchant %}
        <img class="logo wasla" src="{{ url_for('static', filename='icon.svg') }}" alt="">
        {% elif merchant.logo_url %}
        <img class="logo" src="{{ merchant.logo_url }}" alt="">
        {% else %}
        <span class="logo" aria-hidden="true">{{ merchant.name[:1] | upper }}</span>
        {% endif %}
        <strong class="merchant-name"><bdi>{{ merchant.name if merchant else _("Wasla") }}</bdi></strong>
        {% if get_language() == "ar" %}
        <a class="language" href="{{ other_language_url }}" lang="en">English</a>
        {% else %}
        <a class="language" href="{{ other_language_url }}" lang="ar">العربية</a>
        {% endif %}
      </div>
      {% block hero %}{% endblock %}
    </header>
    <main class="content stack">
      {% block content %}{% endblock %}
    </main>
    <footer class="footer caption">{% block footer %}{% endblock %}{{ _("Powered by Wasla") }}</footer>
  </div>
</body>
</html>
