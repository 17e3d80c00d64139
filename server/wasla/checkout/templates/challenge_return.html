{% extends "checkout/templates/layout.html" %}
{% from "checkout/templates/macros.html" import render_status with context %}
{% block title %}{{ _("Checking your payment…") }}{% endblock %}
{% block content %}
{{ render_status("spinner", "progress", self.title(), _("The result will appear where you started the payment.")) }}
{% endblock %}
