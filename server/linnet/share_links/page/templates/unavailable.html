{% extends "base.html" %}
{% block content %}
<main class="card unavailable">
  <h1>This summary is no longer available</h1>
  <p class="muted">Links work for a limited time, and can be withdrawn. Please ask the person who shared it for a new one.</p>
</main>
{% endblock %}
