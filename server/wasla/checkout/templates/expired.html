{% extends "checkout/templates/layout.html" %}
{% from "checkout/templates/macros.html" import render_status with context %}
{% block title %}{{ _("This link has expired") }}{% endblock %}
{% block content %}
{{ render_status("clock", "warning", self.title(), _("Ask the business for a new link or QR code.")) }}
{% endblock %}
