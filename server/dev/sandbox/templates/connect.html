{% extends "payer_layout.html" %}
{% block title %}{{ texts.heading }}{% endblock %}
{% block script %}
<link rel="stylesheet" href="/static/connect.css">
<script type="module" src="/static/connect.js"></script>
{% endblock %}
{% block content %}
<form class="sheet connect stack" method="post">
  <div class="row"><strong>{{ texts.processor }}</strong><span class="badge">{{ texts.test_mode }}</span></div>
  <div>
    <h1>{{ texts.heading }}</h1>
    <p class="lead">{{ texts.lead }}</p>
  </div>
  <dl class="card rows">
    <div class="row"><dt>{{ texts.business }}</dt><dd><bdi>{{ business.business_name }}</bdi></dd></div>
    <div class="row"><dt>{{ texts.currency }}</dt><dd>{{ business.settlement_currency }}</dd></div>
    {% if bank_account %}
    <div class="row"><dt>{{ texts.bank_account }}</dt><dd dir="ltr">•••• {{ bank_account.last4 }}</dd></div>
    {% endif %}
  </dl>
  {% if not bank_account %}
  <div>
    <label class="label" for="iban">{{ texts.iban }}</label>
    <input class="input" id="iban" name="iban" dir="ltr" value="{{ form.iban }}" required autocapitalize="characters" autocomplete="off" spellcheck="false" aria-invalid="{{ 'true' if error else 'false' }}">
    {% if error %}<p class="field-error" role="alert">{{ error }}</p>{% endif %}
    <button class="button plain" id="use-test-iban" type="button" value="{{ test_iban }}">{{ texts.use_test_iban }}</button>
  </div>
  {% endif %}
  <fieldset>
    <legend class="label">{{ texts.outcome }}</legend>
    <div class="segments columns">
      {% for outcome in outcomes %}
      <label><input type="radio" name="outcome" value="{{ outcome }}"{{ " checked" if outcome == form.get("outcome", "enabled") }}>{{ texts[outcome] }}</label>
      {% endfor %}
    </div>
  </fieldset>
  <button class="button">{{ texts.submit }}</button>
</form>
{% endblock %}
