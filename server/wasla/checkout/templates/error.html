{% extends "checkout/templates/layout.html" %}
{% from "checkout/templates/macros.html" import render_status with context %}
{% block title %}{{ _("We can't open this right now") }}{% endblock %}
{% block content %}
{{ render_status("clock", "warning", self.title(), _("Wait a moment, then try again. If you have already paid, you don't need to pay again.")) }}
<a class="button" href="">{{ _("Try again") }}</a>
{% endblock %}
