{% set direction = get_text_direction() %}
{% set end_side = "left" if direction == "rtl" else "right" %}
<!doctype html>
<html lang="{{ get_language() }}" dir="{{ direction }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ content.subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F7F6F2;color:#1A1A2E;font:15px/1.5 -apple-system,'Segoe UI',Roboto,Tahoma,Arial,sans-serif">
  <table role="presentation" dir="{{ direction }}" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;background:#FFFFFF;border-radius:20px;overflow:hidden;overflow-wrap:break-word">
    <tr>
      <td style="padding:24px 28px;background:{{ brand_color }};color:{{ brand_text_color }}">
        {% if content.merchant and content.merchant.logo_url %}
        <img src="{{ content.merchant.logo_url }}" alt="" width="40" height="40" style="vertical-align:middle;margin-{{ end_side }}:10px;border-radius:12px;background:#FFFFFF;object-fit:contain">
        {% endif %}
        <strong dir="auto" style="font-size:17px;vertical-align:middle">{{ sender_name }}</strong>
        <h1 style="margin:20px 0 0;font-size:{{ 16 if content.highlight else 22 }}px;font-weight:500">{{ content.heading }}</h1>
        {% if content.highlight %}
        <p style="margin:0;font-size:34px;font-weight:600">{{ content.highlight }}</p>
        {% endif %}
      </td>
    </tr>
    <tr>
      <td style="padding:24px 28px">
        {% for paragraph in content.paragraphs %}
        <p style="margin:0 0 16px;white-space:pre-line">{{ paragraph }}</p>
        {% endfor %}
        {% if content.rows %}
        <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin-bottom:20px;table-layout:fixed">
          {% for row in content.rows %}
          {% set row_style = "padding:10px 0;border-top:1px solid #E6E3DA;font-weight:600;color:#1A1A2E" if row.is_total else "padding:6px 0" %}
          <tr>
            <td width="48%" valign="top" style="white-space:pre-line;color:#6B6558;{{ row_style }}">{{ row.label }}</td>
            <td align="{{ end_side }}" valign="top" style="white-space:pre-line;{{ row_style }}">{{ row.value }}</td>
          </tr>
          {% endfor %}
        </table>
        {% endif %}
        {% if content.button %}
        <a href="{{ content.button.url }}" style="display:block;margin-bottom:16px;padding:15px;border-radius:14px;background:{{ brand_color }};color:{{ brand_text_color }};font-weight:600;text-align:center;text-decoration:none">{{ content.button.label }}</a>
        {% endif %}
        {% if content.footnote %}
        <p style="margin:0;color:#6B6558;font-size:13px;white-space:pre-line">{{ content.footnote }}</p>
        {% endif %}
      </td>
    </tr>
  </table>
  <p style="color:#6B6558;font-size:12px;text-align:center">{{ _("Powered by Wasla") }}</p>
</body>
</html>
