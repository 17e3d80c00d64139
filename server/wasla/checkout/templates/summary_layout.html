{# A page whose header states a total and its items. #}
{% extends "checkout/templates/layout.html" %}
{% from "checkout/templates/macros.html" import render_amount, render_icon, render_rows with context %}
{% block title %}{{ title }}{% endblock %}
{% block page_class %}split{% endblock %}
{% block hero %}
<h1 class="title"><bdi>{{ title }}</bdi></h1>
{% set total %}
<span>
  {{ render_amount(totals.amount_minor, totals.currency) }}
  {% if indicative_total %}
  <span class="conversion">{{ _("About %(amount)s (indicative)", amount=indicative_total) }}</span>
  {% endif %}
</span>
{% endset %}
{% if summary_rows | length > 1 %}
<details class="summary">
  <summary>
    {{ total }}
    <span class="toggle">
      {{ ngettext("%(num)s item", "%(num)s items", payable.items | length) if payable.items else _("Details") }}
      {{ render_icon("chevron") }}
    </span>
  </summary>
  {{ render_rows(summary_rows) }}
</details>
{% else %}
<p>{{ total }}</p>
{% endif %}
{% endblock %}
{% block head %}<script type="module" src="{{ url_for('static', filename='checkout/summary.js') }}"></script>{% endblock %}
