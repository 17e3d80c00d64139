{% extends "checkout/templates/summary_layout.html" %}
{% from "checkout/templates/macros.html" import render_icon, render_status with context %}
{% from "checkout/templates/fields.html" import render_field, render_shipping_fields, render_tip_fields with context %}
{% block head %}
{{ super() }}
{% include "checkout/templates/link_preview.html" %}
{% for module in ("api", "cardFields", "dom", "form", "sheet", "tips") %}
<link rel="modulepreload" href="{{ url_for('static', filename='checkout/' ~ module ~ '.js') }}">
{% endfor %}
<script type="module" src="{{ url_for('static', filename='checkout/main.js') }}"></script>
{% endblock %}
{% block styles %}{% include "static/checkout/form.css" %}{% endblock %}
{% block footer %}{{ _("Secured with 3-D Secure") }} · {% endblock %}
{% block content %}
{% set is_checking = settings.attempt and settings.attempt.state != "failed" %}
{% set texts = {
  "required": _("This field is required."),
  "invalidEmail": _("Enter a valid email address."),
  "offline": _("We couldn't connect. You haven't been charged. Check your connection and try again."),
  "challenge": _("Verify with your bank"),
  "processing": _("Processing…"),
} %}
<noscript><p class="notice warning">{{ _("Turn on JavaScript in your browser to pay.") }}</p></noscript>
{% if settings.isPreview %}
<p class="notice">{{ _("This is a preview. Payments are turned off.") }}</p>
{% endif %}
<p class="notice warning" id="reload-notice" role="alert" hidden></p>
<div id="checking"{{ " hidden" if not is_checking }}>
  {{ render_status("spinner", "progress", _("Checking your payment…"), _("Don't pay again. The result will appear here as soon as we have it."), "h2") }}
</div>
<div class="stack" id="payment"{{ " hidden" if is_checking }}>
  {% if is_invoice %}{% include "invoices/templates/page_details.html" %}{% endif %}
  {% if payable.note %}
  <section class="card">
    <h2 class="label">{{ _("Note from the business") }}</h2>
    <p class="note">{{ payable.note }}</p>
  </section>
  {% endif %}
  <form class="stack" novalidate data-settings='{{ settings | tojson }}' data-texts='{{ texts | tojson }}' data-quote='{{ base_quote | tojson }}'>
    {% if payable.tips_enabled %}{{ render_tip_fields() }}{% endif %}
    {% if payable.shipping_required %}{{ render_shipping_fields() }}{% endif %}
    <div class="stack" id="wallets">
      <div class="wallet-buttons">
        {% for wallet, wallet_name in wallet_names.items() %}
        <button class="button wallet" type="button" value="{{ wallet }}" disabled>{{ render_icon("wallet") }}<span lang="en">{{ wallet_name }}</span></button>
        {% endfor %}
      </div>
      <p class="divider caption">{{ _("or pay by card") }}</p>
    </div>
    {% set email_hint = _("Leave it empty to use your email on file.") if payable.customer and payable.customer.email else "" %}
    {{ render_field("email", _("Email for your receipt"), "email", type="email", max_length=254, hint=email_hint) }}
    {% if not (payable.shipping_required or payable.customer) %}{{ render_field("name", _("Full name"), "name") }}{% endif %}
    <iframe id="card-frame" title="{{ _('Card details') }}"></iframe>
    <p class="notice error" id="failure" role="alert" hidden></p>
    <button class="button" id="pay" disabled>{{ render_icon("lock") }}<span aria-live="polite">{{ base_quote.payLabel }}</span></button>
  </form>
  {% if document %}{% include "tax_documents/templates/details.html" %}{% endif %}
</div>
<dialog class="sheet" id="sheet" aria-labelledby="sheet-title">
  <div class="sheet-header">
    <h2 id="sheet-title"></h2>
    <button class="sheet-close" aria-label="{{ _('Close') }}">{{ render_icon("close") }}</button>
  </div>
</dialog>
{% endblock %}
