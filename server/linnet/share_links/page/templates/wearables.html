{% from "charts.html" import render_bar_chart, render_line_chart %}
{% from "components.html" import format_scoped_date, render_section, render_statistic %}
{% set metric_names = {"steps": "Steps", "sleepMinutes": "Sleep", "restingHr": "Resting heart rate (bpm)"} %}

{% call render_section("Wearables", "blue", summary.wearables) %}
<div class="grid">
  {% for metric, days in summary.wearables.items() %}
  {% macro format_value(value) %}{{ value|minutes if metric == "sleepMinutes" else value|round|number }}{% endmacro %}
  {% set description = "Chart of " ~ metric_names[metric] ~ " by day" %}
  <article class="card series">
    <h3>{{ metric_names[metric] }}</h3>
    <dl class="statistics">
      {{ render_statistic("First", format_value(days[0].mean), format_scoped_date(scope, scope.get_date(days[0].day_index))) }}
      {{ render_statistic("Latest", format_value(days[-1].mean), format_scoped_date(scope, scope.get_date(days[-1].day_index))) }}
      {{ render_statistic("Average", format_value(days|sum(attribute="mean") / days|length)) }}
    </dl>
    {% if metric == "restingHr" %}
      {{ render_line_chart(scope, description, days) }}
    {% else %}
      {{ render_bar_chart(scope, description, days, format_value) }}
    {% endif %}
  </article>
  {% endfor %}
</div>
{% endcall %}
