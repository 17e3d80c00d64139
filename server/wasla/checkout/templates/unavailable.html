{% extends "checkout/templates/layout.html" %}
{% from "checkout/templates/macros.html" import render_status with context %}
{% block title %}{{ _("Payment isn't available") }}{% endblock %}
{% block content %}
{{ render_status("pause", "neutral", self.title(), _("This can't be paid online right now. Try again later, or contact the business.")) }}
{% endblock %}
