{% from "charts.html" import render_bar_chart, render_line_chart, render_series_statistics %}
{% from "components.html" import format_scoped_date, render_section, render_statistic %}

{% macro format_number(value) %}{{ value|number }}{% endmacro %}
{% macro format_answer(value) %}{{ "Yes" if value else "No" }}{% endmacro %}

{% macro render_values(tracker, days) %}
{% set format_value = format_answer if tracker.type == "boolean" else format_number %}
{% set description = "Chart of " ~ tracker.name ~ " by day" %}
<p class="caption">
  {% if tracker.type == "scale" %}
  0 {% if tracker.low_label %}(<bdi>{{ tracker.low_label }}</bdi>) {% endif %}to
  10 {% if tracker.high_label %}(<bdi>{{ tracker.high_label }}</bdi>){% endif %}<br>
  {% elif tracker.type == "boolean" %}
  Yes on {{ days|selectattr("maximum")|list|length }} of
  {% elif tracker.type == "count" %}
  Daily totals ·
  {% endif %}
  {% if tracker.unit %}<bdi>{{ tracker.unit }}</bdi> · {% endif %}
  {{ days|length }} {{ "day" if days|length == 1 else "days" }} recorded
</p>
{{ render_series_statistics(scope, days, format_value, tracker.higher_is_better) }}
{% if tracker.type in ("boolean", "count") %}
  {{ render_bar_chart(scope, description, days, format_value) }}
{% else %}
  {{ render_line_chart(scope, description, days, (0, 10) if tracker.type == "scale" else none) }}
{% endif %}
{% endmacro %}

{% macro render_choices(choices) %}
{% set first = choices|min(attribute="first_recorded_at") %}
{% set latest = choices|max(attribute="last_recorded_at") %}
<p class="caption">How often each was chosen</p>
<dl class="statistics">
  {{ render_statistic("First", first.choice, format_scoped_date(scope, scope.to_local_time(first.first_recorded_at))) }}
  {{ render_statistic("Latest", latest.choice, format_scoped_date(scope, scope.to_local_time(latest.last_recorded_at))) }}
</dl>
<dl class="frequencies">
  {% for item in choices %}
  <dt><bdi>{{ item.choice }}</bdi></dt>
  <dd><svg aria-hidden="true"><rect width="{{ (100 * item.entry_count / choices[0].entry_count)|round(1) }}%" height="100%" rx="4"/></svg></dd>
  <dd>{{ item.entry_count }}</dd>
  {% endfor %}
</dl>
{% endmacro %}

{% set tracker_areas = ["symptoms", "mood", "customTrackers"]|select("in", scope.areas)|list %}
{% if tracker_areas %}
{% call render_section("Trackers", "teal", summary.trackers) %}
<div class="grid">
  {% for area in tracker_areas %}
  {% for item in summary.trackers if item.tracker.area == area %}
  <article class="card series">
    <h3><bdi>{{ item.tracker.name }}</bdi></h3>
    {% if item.choices %}{{ render_choices(item.choices) }}
    {% elif item.days %}{{ render_values(item.tracker, item.days) }}
    {% else %}<p class="muted">Nothing recorded for these dates.</p>{% endif %}
  </article>
  {% else %}
  <article class="card series">
    <h3>{{ area_names[area]|capitalize }}</h3>
    <p class="muted">Nothing recorded for these dates.</p>
  </article>
  {% endfor %}
  {% endfor %}
</div>
{% endcall %}
{% endif %}
