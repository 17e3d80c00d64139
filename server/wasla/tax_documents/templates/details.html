{# What a tax document adds to the lines and totals of a public page. Context: `document`. #}
{% set content = document.content %}
{% set titles = list_titles(document) %}
<section class="tax-document">
  <h2><bdi>{{ titles[0] }}</bdi> <bdi class="other-title">{{ titles[1] }}</bdi></h2>
  <dl>
    {% for row in list_reference_rows(document) + list_local_tax_rows(document) %}
    <div><dt>{{ row.label }}</dt><dd><bdi>{{ row.value }}</bdi></dd></div>
    {% endfor %}
    {% for label, party in [(_("Seller"), content.seller), (_("Buyer"), content.buyer)] if party %}
    <div>
      <dt>{{ label }}</dt>
      <dd>{% for line in list_party_lines(party) %}<bdi>{{ line }}</bdi><br>{% endfor %}</dd>
    </div>
    {% endfor %}
  </dl>
  {% set qr_code = build_zatca_qr(content) %}
  {% if qr_code %}
  <div class="tax-qr">{{ qr_code.svg_inline(scale=3, light="#FFFFFF", title=_("ZATCA QR code")) | safe }}</div>
  {% endif %}
  <a href="{{ document.url }}?lang={{ get_language() }}">{{ _("Download as PDF") }}</a>
</section>
