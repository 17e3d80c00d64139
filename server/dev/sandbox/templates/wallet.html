{% extends "payer_layout.html" %}
{% block title %}{{ wallet_name }}{% endblock %}
{% block script %}<script type="module" src="/static/wallet.js"></script>{% endblock %}
{% block content %}
<form class="sheet stack {{ settings.wallet }}">
  <fieldset>
    <legend class="label">{{ texts.card }}</legend>
    <div class="card wallet-cards">
      {% for card in cards %}
      <label>
        <span class="card-art {{ card.outcome }}"></span>
        <span><bdi dir="ltr">{{ card.brand }} •••• {{ card.number[-4:] }}</bdi> <span class="caption">{{ texts[card.outcome] }}</span></span>
        <input type="radio" name="number" value="{{ card.number }}"{{ " checked" if loop.first }}>
      </label>
      {% endfor %}
    </div>
  </fieldset>
  <div>
    <label class="label" for="email">{{ texts.wallet_email }}</label>
    <input class="input" id="email" name="email" type="email" dir="ltr" autocomplete="email">
  </div>
  <div class="card row"><bdi>{{ merchant_name }}</bdi><strong>{{ amount }}</strong></div>
  <button class="button">{{ texts.confirm_payment }}</button>
  <p class="caption wallet-hint">{{ texts.wallet_hint }}</p>
</form>
{% endblock %}
