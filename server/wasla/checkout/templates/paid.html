{% extends "checkout/templates/summary_layout.html" %}
{% from "checkout/templates/macros.html" import render_status with context %}
{% block content %}
{{ render_status("check", "success", _("Already paid"), _("This has been paid, so there is nothing more to do."), "h2") }}
{% if is_invoice %}{% include "invoices/templates/page_details.html" %}{% endif %}
{% if document %}{% include "tax_documents/templates/details.html" %}{% endif %}
{% endblock %}
