{# The payment form's fields. A field's `name` is its path in the request body. #}
{% from "checkout/templates/macros.html" import render_icon %}
{% macro render_field(name, label, autocomplete, type="text", is_required=False, max_length=200, hint="") %}
<div class="field">
  <label class="label" for="{{ name }}">{{ label }} <span class="optional">{{ _("(optional)") }}</span></label>
  <input class="input" id="{{ name }}" name="{{ name }}" type="{{ type }}" autocomplete="{{ autocomplete }}" maxlength="{{ max_length }}" aria-describedby="{{ name }}-error{{ ' ' ~ name ~ '-hint' if hint }}"
    {%- if type != "text" %} dir="ltr"{% endif %}{{ " required" if is_required }}>
  <p class="field-error" id="{{ name }}-error"></p>
  {% if hint %}<p class="field-hint caption" id="{{ name }}-hint">{{ hint }}</p>{% endif %}
</div>
{% endmacro %}

{% macro render_tip_fields() %}
<fieldset>
  <legend class="label">{{ _("Add a tip") }}</legend>
  <div class="tips">
    <label><input type="radio" name="tip" value="none" data-quote='{{ base_quote | tojson }}' checked>{{ _("No tip") }}</label>
    {% for percentage, quote in preset_quotes.items() %}
    <label><input type="radio" name="tip" value="{{ percentage }}" data-quote='{{ quote | tojson }}'><span dir="ltr">{{ format_percentage(percentage) }}</span> <small>{{ format_amount(quote.tipMinor, payable.currency) }}</small></label>
    {% endfor %}
    <label><input type="radio" name="tip" value="other">{{ _("Other") }}</label>
  </div>
  <div class="other-tip">
    <label class="label" for="tipAmount">{{ _("Tip in %(currency)s", currency=get_currency_label(payable.currency)) }}</label>
    <input class="input" id="tipAmount" name="tipAmount" dir="ltr" inputmode="decimal" autocomplete="off" maxlength="16" placeholder="{{ format_amount(0, payable.currency) }}" aria-describedby="tipAmount-error">
    <p class="field-error" id="tipAmount-error" role="alert"></p>
  </div>
  <p class="tip-total" id="tip-total"></p>
</fieldset>
{% endmacro %}

{% macro render_shipping_fields() %}
<fieldset class="stack shipping">
  <legend>{{ _("Shipping address") }}</legend>
  {{ render_field("name", _("Full name"), "shipping name", is_required=True) }}
  <div class="select">
    <label class="label" for="shippingAddress.country">{{ _("Country") }}</label>
    <select class="input" id="shippingAddress.country" name="shippingAddress.country" autocomplete="shipping country">
      {% for code, country_name in countries %}
<option value="{{ code }}"{{ " data-postcode" if code in postcode_countries }}{{ " selected" if code == merchant.country }}>{{ country_name }}</option>
      {% endfor %}
    </select>
    {{ render_icon("chevron") }}
  </div>
  {{ render_field("shippingAddress.line1", _("Street and building"), "shipping address-line1", is_required=True) }}
  {{ render_field("shippingAddress.line2", _("Apartment or area"), "shipping address-line2") }}
  <div class="columns">
    {{ render_field("shippingAddress.city", _("City"), "shipping address-level2", is_required=True) }}
    {{ render_field("shippingAddress.region", _("Region"), "shipping address-level1") }}
  </div>
  <div class="columns">
    {{ render_field("shippingAddress.postalCode", _("Postcode"), "shipping postal-code", max_length=20) }}
    {{ render_field("shippingAddress.phone", _("Phone"), "shipping tel", type="tel", max_length=30) }}
  </div>
</fieldset>
{% endmacro %}
