{% extends "checkout/templates/summary_layout.html" %}
{% from "checkout/templates/macros.html" import render_icon, render_rows, render_status with context %}
{% block content %}
{% set message = _("Your receipt is on its way by email.") if attempt.payer_email else _("Thank you. You can close this page.") %}
{{ render_status("check", "success", _("Payment successful"), message, "h2") }}
{% if attempt.is_duplicate %}
<p class="notice warning">{{ _("This had already been paid, so we are refunding your payment in full.") }}</p>
{% endif %}
<div class="card">{{ render_rows(payment_rows) }}</div>
<a class="button" href="{{ receipt_url }}?lang={{ get_language() }}">{{ render_icon("receipt") }}{{ _("View receipt") }}</a>
{% if pay_again_url %}
<a class="button secondary" href="{{ pay_again_url }}">{{ _("Make another payment") }}</a>
{% endif %}
{% if is_invoice %}{% include "invoices/templates/page_details.html" %}{% endif %}
{% endblock %}
