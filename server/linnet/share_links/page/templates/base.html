<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  {# The title has no name in it: it reaches browser history and messaging apps' link previews. #}
  <title>Health summary · Linnet</title>
  <link rel="icon" href="data:,">
  <style>{{ stylesheet|safe }}</style>
</head>
<body>
  <header>
    <div class="brand">
      <svg viewBox="0 0 120 120" aria-hidden="true">
        <rect width="120" height="120" rx="28" fill="#0B6B66"/>
        <path d="M90 39l13 5-13 6z" fill="#F2C172"/>
        <path d="M16 84l41-42c2-9 9-15 18-15 10 0 17 8 17 18v8c0 21-16 37-37 37-14 0-27-2-39-6z" fill="#fff"/>
        <path d="M92 53c0 13-6 24-16 31-4-13 2-27 16-31z" fill="#F29E94"/>
        <path d="M31 77l26-26c8 2 12 8 10 15-3 10-19 14-36 11z" fill="#9AD6CE"/>
        <circle cx="79" cy="42" r="2.8" fill="#16201F"/>
      </svg>
      <strong>Linnet</strong> <span class="muted">Health summary</span>
      <bdi class="printed-name">{% block printed_name %}{% endblock %}</bdi>
    </div>
  </header>
  {% block content %}{% endblock %}
</body>
</html>
