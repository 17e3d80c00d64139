{% extends "payer_layout.html" %}
{% block title %}{{ texts.card }}{% endblock %}
{% block script %}<script type="module" src="/static/cardFields.js"></script>{% endblock %}
{% macro render_field(name, label, autocomplete, placeholder) %}
<div class="card-field">
  <label class="label" for="{{ name }}">{{ label }}</label>
  <input class="input" id="{{ name }}" dir="ltr" inputmode="numeric" autocomplete="{{ autocomplete }}" placeholder="{{ placeholder }}" aria-required="true" aria-describedby="{{ name }}-error">
  {% if name == "number" %}<span id="brand" class="brand" aria-live="polite"></span>{% endif %}
  <p class="field-error" id="{{ name }}-error" role="alert"></p>
</div>
{% endmacro %}
{% block content %}
<div class="stack" id="fields" data-texts='{{ texts | tojson }}'>
  {{ render_field("number", texts.card_number, "cc-number", "1234 1234 1234 1234") }}
  <div class="columns">
    {{ render_field("expiry", texts.expiry, "cc-exp", "MM / YY") }}
    {{ render_field("cvc", texts.cvc, "cc-csc", "CVC") }}
  </div>
</div>
{% endblock %}
