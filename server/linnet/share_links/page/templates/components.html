{# A shared area. The caller's content is replaced by a message if content is empty. #}
{% macro render_section(title, tone, content, empty_text="Nothing recorded for these dates.") %}
<section class="{{ tone }}">
  <h2>{{ title }}</h2>
  {% if content %}{{ caller() }}{% else %}<p class="card muted">{{ empty_text }}</p>{% endif %}
</section>
{% endmacro %}

{% macro render_statistic(label, value, detail=none) %}
<div><dt>{{ label }}</dt> <dd><bdi>{{ value }}</bdi></dd>{% if detail %} <dd class="detail">{{ detail }}</dd>{% endif %}</div>
{% endmacro %}

{# Within a range of up to a year, the day and month identify a date. #}
{% macro format_scoped_date(scope, value) %}{{ value|day if scope.day_count <= 365 else value|date }}{% endmacro %}

{% macro render_note(text, max_length=280) %}
{% if text and text|length > max_length %}
<details class="note">
  <summary><bdi>{{ text|truncate(max_length, end="…", leeway=0) }}</bdi> <span>Whole note</span></summary>
  <p dir="auto">{{ text }}</p>
</details>
{% elif text %}
<div class="note"><p dir="auto">{{ text }}</p></div>
{% endif %}
{% endmacro %}
