{% extends "checkout/templates/layout.html" %}
{% from "checkout/templates/macros.html" import render_status with context %}
{% block title %}{{ _("We can't find this page") }}{% endblock %}
{% block content %}
{{ render_status("search", "neutral", self.title(), _("Check that you have the whole link, or ask the sender for a new one.")) }}
{% endblock %}
