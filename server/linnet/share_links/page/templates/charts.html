{# Coordinates are percentages, so a chart fills any width without distorting its marks. #}
{% from "components.html" import format_scoped_date, render_statistic %}

{% macro render_axes(scope, description, bottom_label, top_label) %}
<div class="chart" role="img" aria-label="{{ description }}">
  <div class="y-axis"><span>{{ top_label }}</span> <span>{{ bottom_label }}</span></div>
  <svg aria-hidden="true">{{ caller() }}</svg>
  <div class="x-axis"><span>{{ scope.first_date|day }}</span> <span>{{ scope.last_date|day }}</span></div>
</div>
{% endmacro %}

{% macro render_bar(scope, day_index, fraction) %}
{% set day_width = 100 / scope.day_count %}
{# A recorded zero keeps a sliver, which distinguishes it from a day without entries. #}
{% set height = [100 * fraction, 4]|max|round(1) %}
<rect x="{{ (day_width * (day_index + 0.2))|round(2) }}%" y="{{ 100 - height }}%" width="{{ (day_width * 0.6)|round(2) }}%" height="{{ height }}%" rx="2"/>
{% endmacro %}

{% macro render_bar_chart(scope, description, days, format_value) %}
{% set top = days|map(attribute="maximum")|max or 1 %}
{% call render_axes(scope, description, format_value(0), format_value(top)) %}
  {% for day in days %}{{ render_bar(scope, day.day_index, day.maximum / top) }}{% endfor %}
{% endcall %}
{% endmacro %}

{# Each day's mean, over a band from its minimum to its maximum. A dashed line crosses a gap. #}
{% macro render_line_chart(scope, description, days, bounds=none) %}
{% set bottom, top = bounds or (days|map(attribute="minimum")|min, days|map(attribute="maximum")|max) %}
{% macro to_x(day) %}{{ (100 * (day.day_index + 0.5) / scope.day_count)|round(2) }}%{% endmacro %}
{% macro to_y(value) %}{{ (100 * (top - value) / (top - bottom))|round(1) if top > bottom else 50 }}%{% endmacro %}
{% call render_axes(scope, description, bottom|number, top|number) %}
  {% for day in days %}
    {% set x, y = to_x(day), to_y(day.mean) %}
    {% if day.minimum < day.maximum %}
<line class="spread" x1="{{ x }}" x2="{{ x }}" y1="{{ to_y(day.minimum) }}" y2="{{ to_y(day.maximum) }}"/>
    {% endif %}
    {% if not loop.first %}
<line{% if day.day_index > loop.previtem.day_index + 1 %} class="gap"{% endif %} x1="{{ to_x(loop.previtem) }}" y1="{{ to_y(loop.previtem.mean) }}" x2="{{ x }}" y2="{{ y }}"/>
    {% endif %}
<circle cx="{{ x }}" cy="{{ y }}" r="{{ 2.5 if scope.day_count <= 31 or days|length <= 10 else 1.25 }}"/>
  {% endfor %}
{% endcall %}
{% endmacro %}

{% macro render_series_statistics(scope, days, format_value, higher_is_better=none) %}
{% macro render_reading(label, day, attribute) %}
{{ render_statistic(label, format_value(day[attribute]), format_scoped_date(scope, scope.get_date(day.day_index))) }}
{% endmacro %}
{# Reversed, so that the most recent day wins a tie. #}
{% set lowest = days|reverse|min(attribute="minimum") %}
{% set highest = days|reverse|max(attribute="maximum") %}
<dl class="statistics">
  {{ render_reading("First", days|first, "first") }}
  {{ render_reading("Latest", days|last, "last") }}
  {% if higher_is_better is none %}
    {{ render_reading("Lowest", lowest, "minimum") }}
    {{ render_reading("Highest", highest, "maximum") }}
  {% elif higher_is_better %}
    {{ render_reading("Worst", lowest, "minimum") }}
  {% else %}
    {{ render_reading("Worst", highest, "maximum") }}
  {% endif %}
</dl>
{% endmacro %}
