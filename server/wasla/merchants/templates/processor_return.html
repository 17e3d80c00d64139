<!doctype html>
<html lang="{{ get_language() }}" dir="{{ get_text_direction() }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ _("Wasla") }}</title>
    <style>
      body { margin: 0; background: #faf3e1; color: #1a1a2e; font: 17px/1.5 system-ui, sans-serif; }
      main { max-width: 340px; margin: 22vh auto 0; padding: 0 24px; text-align: center; }
      h1 { margin: 16px 0 8px; font-size: 24px; }
      p { margin: 0; color: #6b6558; }
    </style>
  </head>
  <body>
    <main>
      <svg width="64" height="64" viewBox="0 0 64 64" aria-hidden="true">
        <rect width="64" height="64" rx="18" fill="#1a1a2e"/>
        <path d="M13 27l9 17 9-14 7 14 13-25" fill="none" stroke="#d4b06a" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
      </svg>
      <h1>{{ _("Go back to Wasla") }}</h1>
      <p>{{ _("You can close this page. The app shows whether your account is ready for payments.") }}</p>
    </main>
  </body>
</html>
