{% extends "payer_layout.html" %}
{% block title %}{{ texts.returning }}{% endblock %}
{% block script %}<script type="module" src="/static/challengeFinished.js"></script>{% endblock %}
{% block content %}
<p class="sheet returning"><a id="return-link" href="{{ return_url }}">{{ texts.returning }}</a></p>
{% endblock %}
