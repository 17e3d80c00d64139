{% extends "checkout/templates/layout.html" %}
{% from "checkout/templates/macros.html" import render_amount, render_file, render_icon, render_rows with context %}
{% block title %}{{ _("Receipt") }}{% endblock %}
{% block head %}
<meta property="og:type" content="website">
<meta property="og:title" content="{{ _('Your receipt from %(merchant)s', merchant=merchant.name) }}">
{% if merchant.logo_url %}
<meta property="og:image" content="{{ merchant.logo_url }}">
{% endif %}
{% endblock %}
{% block hero %}
<h1 class="title">{{ heading }}</h1>
<p class="receipt-total">
  {{ render_amount(transaction.amount_minor, transaction.currency) }}
  {% if transaction.state == "refunded" %}
  <span class="pill">{{ render_icon("refund") }}{{ _("Refunded") }}</span>
  {% elif transaction.state == "partially_refunded" %}
  <span class="pill">{{ render_icon("refund") }}{{ _("Partly refunded") }}</span>
  {% else %}
  <span class="pill success">{{ render_icon("check") }}{{ _("Paid") }}</span>
  {% endif %}
</p>
{% endblock %}
{% block content %}
<div class="card">{{ render_rows(summary_rows + refund_rows) }}</div>
<div class="card">{{ render_rows(payment_rows) }}</div>
{% if transaction.source.note %}
<section class="card">
  <h2 class="label">{{ _("Note from the business") }}</h2>
  <p class="note">{{ transaction.source.note }}</p>
</section>
{% endif %}
{% if document %}{% include "tax_documents/templates/details.html" %}{% endif %}
{% if credit_notes %}
<div class="card rows">
  {% for credit_note in credit_notes %}
  {{ render_file(credit_note.url ~ "?lang=" ~ get_language(), list_titles(credit_note)[0], credit_note.number) }}
  {% endfor %}
</div>
{% endif %}
{% endblock %}
