{% extends "checkout/templates/layout.html" %}
{% from "checkout/templates/macros.html" import render_status with context %}
{% block title %}{{ _("This request was cancelled") }}{% endblock %}
{% block content %}
{{ render_status("void", "neutral", self.title(), _("The business cancelled it, so it can't be paid. Contact them if you still need to pay.")) }}
{% endblock %}
