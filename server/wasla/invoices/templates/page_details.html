{# What an invoice adds to its public page. Context: `payable`. #}
{% from "checkout/templates/macros.html" import render_file %}
{% if payable.current_state == "overdue" %}
<p class="notice warning">{{ _("This invoice is past its due date. You can still pay it here.") }}</p>
{% endif %}
<section class="card" aria-label="{{ _('Invoice details') }}">
  <dl class="rows">
    <div class="row"><dt>{{ _("Bill to") }}</dt><dd><bdi>{{ payable.recipient_name }}</bdi></dd></div>
    <div class="row"><dt>{{ _("Issued on") }}</dt><dd>{{ format_date(payable.issue_date) }}</dd></div>
    <div class="row"><dt>{{ _("Due on") }}</dt><dd>{{ format_date(payable.due_date) }}</dd></div>
  </dl>
</section>
{% if payable.attachments %}
<section class="card">
  <h2 class="label">{{ _("Attachments") }}</h2>
  <div class="rows">
    {% for attachment in payable.attachments %}
    {% set url = url_for("invoice_pages.download_attachment", token=payable.token, attachment_id=attachment.id) %}
    {{ render_file(url, attachment.file_name, format_file_size(attachment.size_bytes)) }}
    {% endfor %}
  </div>
</section>
{% endif %}
