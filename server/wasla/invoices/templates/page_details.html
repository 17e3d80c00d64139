<dl class="invoice-details">
  <div><dt>{{ _("Bill to") }}</dt><dd><bdi>{{ payable.recipient_name }}</bdi></dd></div>
  <div><dt>{{ _("Issued on") }}</dt><dd>{{ format_date(payable.issue_date) }}</dd></div>
  <div><dt>{{ _("Due on") }}</dt><dd>{{ format_date(payable.due_date) }}</dd></div>
</dl>
