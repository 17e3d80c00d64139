{% extends "checkout/templates/summary_layout.html" %}
{% from "checkout/templates/macros.html" import render_status with context %}
{% block head %}
{{ super() }}
<script type="module" src="{{ url_for('static', filename='checkout/busy.js') }}"></script>
{% endblock %}
{% block content %}
{{ render_status("clock", "warning", _("Someone else is paying"), _("A payment for this is under way on another device. This page updates when it ends."), "h2") }}
{% endblock %}
