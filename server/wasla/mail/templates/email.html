{# Mail clients support little CSS, so the layout is tables with inline styles. #}
{% set direction = get_text_direction() %}
{% set start_side, end_side = ("right", "left") if direction == "rtl" else ("left", "right") %}
{% set page_color, panel_color = ("#F7F6F2", "#F7F6F2") if content.merchant else ("#FAF3E1", "#FDF9EE") %}
{% set panel_style = "margin-top:16px;padding:10px 14px;border-radius:16px;background:" ~ panel_color %}
{% macro render_lines(text) -%}
{% for line in text.splitlines() %}{% if not loop.first %}<br>{% endif %}<span dir="auto">{{ line }}</span>{% endfor %}
{%- endmacro %}
{# Each row is its own table, so that a label and its value share the width as they need. #}
{% macro render_row(row) %}
{% set is_short_value = row.value | length <= 24 and "\n" not in row.value %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-size:14px{{ ';margin-top:6px;padding-top:6px;border-top:1px solid #DDD9CF' if row.style }}{{ ';font-weight:600' if row.is_total }}">
  {% if is_short_value %}
  <tr>
    <td valign="top" style="padding:4px 0;color:{{ '#1A1A2E' if row.is_total else '#6B6558' }}">{{ row.label }}</td>
    <td align="{{ end_side }}" valign="top" style="padding:4px 0;padding-{{ start_side }}:10px;white-space:nowrap">{{ row.value }}</td>
  </tr>
  {% else %}
  <tr><td style="padding-top:4px;color:#6B6558">{{ row.label }}</td></tr>
  <tr><td style="padding-bottom:4px">{{ render_lines(row.value) }}</td></tr>
  {% endif %}
</table>
{% endmacro %}
<!doctype html>
<html lang="{{ get_language() }}" dir="{{ direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no, date=no, address=no">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:16px 10px;background:{{ page_color }};color:#1A1A2E;font:15px/1.5 -apple-system,'Segoe UI',Roboto,Tahoma,Arial,sans-serif">
  <table role="presentation" dir="{{ direction }}" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;background:#FFFFFF;border-radius:20px;overflow:hidden;word-break:break-word">
    <tr>
      <td style="padding:20px;background:{{ brand_color }};color:{{ brand_text_color }}">
        <table role="presentation" cellpadding="0" cellspacing="0">
          <tr>
            <td width="40" style="padding-{{ end_side }}:12px">
              {% if logo_url %}
              <img src="{{ logo_url }}" alt="" width="40" height="40" style="display:block;border-radius:12px;object-fit:contain{{ ';background:#FFFFFF' if content.merchant }}">
              {% else %}
              <div aria-hidden="true" style="width:40px;border-radius:12px;background:{{ brand_text_color }};color:{{ brand_color }};font-size:18px;font-weight:600;line-height:40px;text-align:center">{{ sender_name[:1] | upper }}</div>
              {% endif %}
            </td>
            <td style="color:{{ brand_text_color }};font-size:17px;font-weight:600;line-height:1.25">{{ render_lines(sender_name) }}</td>
          </tr>
        </table>
        <h1 style="margin:18px 0 0;font-size:{{ 16 if content.highlight else 22 }}px;font-weight:{{ 400 if content.highlight else 600 }}">{{ content.heading }}</h1>
        {% if content.highlight %}
        <p style="margin:0;font-size:{{ 34 if content.highlight | length <= 13 else 28 }}px;font-weight:600;line-height:1.3{{ ';color:#E6C988' if not content.merchant }}{{ ';letter-spacing:6px' if content.highlight.isdigit() }}">{{ content.highlight }}</p>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td style="padding:8px 20px 20px">
        {% for paragraph in content.paragraphs %}
        <p style="margin:12px 0 0">{{ paragraph }}</p>
        {% endfor %}
        {% if content.button %}
        <a href="{{ content.button.url }}" style="display:block;margin-top:16px;padding:15px;border-radius:14px;background:{{ brand_color }};color:{{ brand_text_color }};font-size:16px;font-weight:600;text-align:center;text-decoration:none">{{ content.button.label }}</a>
        {% endif %}
        {% for section in content.sections %}
        <div style="{{ panel_style }}">
          {% if section.title %}
          <h2 style="margin:4px 0;font-size:14px;font-weight:600">{{ render_lines(section.title) }}</h2>
          {% endif %}
          {% for row in section.rows %}{{ render_row(row) }}{% endfor %}
          {% if section.text %}
          <p style="margin:4px 0;font-size:14px">{{ render_lines(section.text) }}</p>
          {% endif %}
        </div>
        {% endfor %}
        {% if content.footnote %}
        <p style="margin:16px 0 0;color:#6B6558;font-size:13px">{{ content.footnote }}</p>
        {% endif %}
      </td>
    </tr>
  </table>
  {% if content.merchant %}
  <p style="color:#6B6558;font-size:12px;text-align:center">{{ _("Powered by Wasla") }}</p>
  {% endif %}
</body>
</html>
