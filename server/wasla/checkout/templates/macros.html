{% macro render_icon(name) -%}
{% set paths = {
  "check": "M5 12.5l4.5 4.5L19 7.5",
  "chevron": "M7 10l5 5 5-5",
  "clock": "M12 3a9 9 0 100 18 9 9 0 000-18zM12 7.5V12l3 2",
  "close": "M6 6l12 12M18 6L6 18",
  "download": "M12 4v11M7.5 11l4.5 4.5 4.5-4.5M5 20h14",
  "file": "M14 3H7a2 2 0 00-2 2v14a2 2 0 002 2h10a2 2 0 002-2V8zM14 3v5h5M9 13h6M9 17h4",
  "lock": "M7 10h10a2 2 0 012 2v7a2 2 0 01-2 2H7a2 2 0 01-2-2v-7a2 2 0 012-2zM8 10V7a4 4 0 018 0v3M12 15v1",
  "pause": "M12 3a9 9 0 100 18 9 9 0 000-18zM10 9v6M14 9v6",
  "receipt": "M6 3h12v18l-3-2-3 2-3-2-3 2zM9.5 8h5M9.5 12h5",
  "refund": "M9 5L4 10l5 5M4 10h11a5 5 0 010 10h-3",
  "search": "M11 4a7 7 0 100 14 7 7 0 000-14zM16 16l4.5 4.5",
  "spinner": "M12 3a9 9 0 019 9 9 9 0 01-9 9 9 9 0 01-9-9",
  "void": "M12 3a9 9 0 100 18 9 9 0 000-18zM5.7 5.7l12.6 12.6",
  "wallet": "M6 5h12a2 2 0 012 2v10a2 2 0 01-2 2H6a2 2 0 01-2-2V7a2 2 0 012-2zM20 9.5h-5a2.5 2.5 0 000 5h5",
} %}
<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ paths[name] }}"/></svg>
{%- endmacro %}

{# `tone` is "success", "warning", "progress" or "neutral". #}
{% macro render_status(icon_name, tone, heading, message, heading_tag="h1") %}
<div class="status">
  <span class="status-icon {{ tone }}">{{ render_icon(icon_name) }}</span>
  <{{ heading_tag }} tabindex="-1">{{ heading }}</{{ heading_tag }}>
  <p>{{ message }}</p>
</div>
{% endmacro %}

{% macro render_amount(amount_minor, currency) %}
{% set label %}<span class="currency">{{ get_currency_label(currency) }}</span>{% endset %}
{% set figure %}<span class="figure">{{ format_amount(amount_minor, currency) }}</span>{% endset %}
<span class="amount">{{ figure if get_language() == "ar" else label }} {{ label if get_language() == "ar" else figure }}</span>
{% endmacro %}

{% macro render_file(url, name, caption) %}
<a class="file" href="{{ url }}">
  <span class="file-icon">{{ render_icon("file") }}</span>
  <span class="file-name"><bdi>{{ name }}</bdi> <span class="caption">{{ caption }}</span></span>
  {{ render_icon("download") }}
</a>
{% endmacro %}

{# `rows` is a list of `formatting.SummaryRow`. #}
{% macro render_rows(rows) %}
<dl class="rows">
  {% for row in rows %}
  <div class="row {{ row.style }}"><dt>{{ row.label }}</dt><dd>{{ row.value }}</dd></div>
  {% endfor %}
</dl>
{% endmacro %}
