{# What chat apps show. Anyone in the chat sees it, so it names no customer, item or note. #}
<meta property="og:type" content="website">
<meta property="og:site_name" content="{{ _('Wasla') }}">
<meta property="og:title" content="{{ _('Pay %(merchant)s', merchant=merchant.name) }}">
<meta property="og:description" content="{{ _('%(amount)s, by card, Apple Pay or Google Pay.', amount=format_money(payable.amount_minor, payable.currency)) }}">
<meta property="og:url" content="{{ payable.url }}">
{% if merchant.logo_url %}
<meta property="og:image" content="{{ merchant.logo_url }}">
{% endif %}
