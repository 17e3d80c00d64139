{% extends "payer_layout.html" %}
{% block title %}{{ texts.challenge }}{% endblock %}
{% block content %}
<div class="sheet challenge stack">
  <div class="row"><strong>{{ texts.bank }}</strong><span class="badge" dir="ltr">3-D Secure</span></div>
  <h1>{{ texts.challenge }}</h1>
  <dl class="card rows">
    <div class="row"><dt>{{ texts.merchant }}</dt><dd><bdi>{{ merchant_name }}</bdi></dd></div>
    <div class="row"><dt>{{ texts.amount }}</dt><dd><strong>{{ amount }}</strong></dd></div>
    <div class="row"><dt>{{ texts.card }}</dt><dd dir="ltr">•••• {{ last4 }}</dd></div>
  </dl>
  <div class="segments columns" role="radiogroup" aria-label="{{ texts.method }}">
    {% for method in ("code", "password", "biometric") %}
    <label><input type="radio" name="method" value="{{ method }}"{{ " checked" if method == selected_method }}>{{ texts[method ~ "_method"] }}</label>
    {% endfor %}
  </div>
  {% for method, secret in secrets.items() %}
  {% set is_wrong = has_error and method == selected_method %}
  <form class="stack method-{{ method }}" method="post">
    <div>
      <label class="label" for="{{ method }}">{{ texts[method] }}</label>
      <input class="input" id="{{ method }}" name="answer" dir="ltr" required aria-describedby="{{ method }}-hint" aria-invalid="{{ is_wrong | lower }}"
        {% if method == "code" %}inputmode="numeric" autocomplete="one-time-code" maxlength="6"{% else %}type="password" autocomplete="off"{% endif %}>
      {% if is_wrong %}<p class="field-error" role="alert">{{ texts["wrong_" ~ method] }}</p>{% endif %}
      <p class="caption hint" id="{{ method }}-hint">{{ texts[method ~ "_hint"] }} <strong>{{ secret }}</strong></p>
    </div>
    <button class="button" name="action" value="{{ method }}">{{ texts.verify }}</button>
  </form>
  {% endfor %}
  <form class="stack method-biometric" method="post">
    <div class="biometric">
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="M3 8V6a3 3 0 013-3h2M16 3h2a3 3 0 013 3v2M21 16v2a3 3 0 01-3 3h-2M8 21H6a3 3 0 01-3-3v-2M8.5 9v1.5M15.5 9v1.5M12 9v4h-1M9 16a4.5 4.5 0 006 0"/></svg>
      <p class="caption">{{ texts.biometric_hint }}</p>
    </div>
    <button class="button" name="action" value="biometric">{{ texts.approve }}</button>
  </form>
  <form method="post"><button class="button plain" name="action" value="cancel">{{ texts.cancel }}</button></form>
</div>
{% endblock %}
