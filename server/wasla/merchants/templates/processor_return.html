{% extends "checkout/templates/layout.html" %}
{% from "checkout/templates/macros.html" import render_status with context %}
{% block title %}{{ _("Go back to Wasla") }}{% endblock %}
{% block content %}
{% set message = _("You can close this page. The app shows whether your account is ready for payments.") %}
{{ render_status("check", "success", _("Go back to Wasla"), message) }}
{% endblock %}
