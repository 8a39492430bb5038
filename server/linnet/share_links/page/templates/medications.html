{% from "components.html" import render_section, render_statistic %}
{% set weekday_names = {1: "Mon", 2: "Tue", 3: "Wed", 4: "Thu", 5: "Fri", 6: "Sat", 7: "Sun"} %}

{% macro describe_dosage(phase) -%}
  <bdi>{{ phase.dose }}</bdi>
  {%- set dose_count = phase.schedule|length %}
  {{- " " ~ {0: "as needed", 1: "once a day", 2: "twice a day"}.get(dose_count, dose_count ~ " times a day") }}
  {%- for weekday in (phase.weekdays or [])|sort %}{{ " on " if loop.first else ", " }}{{ weekday_names[weekday] }}{% endfor %}
{%- endmacro %}

{% macro render_counts(medication) %}
{% set counts = medication.counts %}
<div class="counts">
  {# Zeros for a time before the medication was entered would read as doses that were not taken. #}
  {% if not medication.is_entered_late or counts.taken or counts.skipped or counts.not_recorded or counts.taken_as_needed %}
  <dl class="statistics">
    {% if not medication.as_needed or counts.taken or counts.skipped %}
    {{ render_statistic("Taken", counts.taken) }}
    {{ render_statistic("Skipped", counts.skipped) }}
    {{ render_statistic("Not recorded", counts.not_recorded) }}
    {% endif %}
    {% if medication.as_needed or counts.taken_as_needed %}
    {{ render_statistic("Taken as needed", counts.taken_as_needed) }}
    {% endif %}
  </dl>
  {% else %}
  <p class="muted">No doses counted</p>
  {% endif %}
  {% if medication.is_entered_late %}
  <p class="caption">Added to Linnet {{ "on " ~ medication.entry_date|date if medication.entry_date else "after these dates" }}</p>
  {% endif %}
</div>
{% endmacro %}

{% call render_section("Medications", "plum", summary.medications) %}
<ul class="card rows">
  {% for medication in summary.medications %}
  {% set phase, change = medication.phase, medication.latest_change %}
  <li class="medication">
    <div>
      <h3>
        <bdi>{{ medication.name }}</bdi>
        {% if medication.status == "ended" %}
        <span class="badge grey">Ended {{ medication.end_date|date if medication.end_date else "earlier" }}</span>
        {% elif medication.status == "between_phases" %}
        <span class="badge">Between courses</span>
        {% elif medication.status == "not_started" %}
        <span class="badge">Not started yet</span>
        {% endif %}
      </h3>
      {% if phase %}
      <p>{{ describe_dosage(phase) }} {% if phase.schedule %}<span class="muted">· {{ phase.schedule|join(", ") }}</span>{% endif %}</p>
      {% endif %}
      {% if phase and phase.cycle %}
      <p class="muted">
        Cycle {{ phase.cycle.number }}: {{ phase.start_date|date }}{% if phase.end_date %} to {{ phase.end_date|date }}{% endif %}
        {{- "" if phase.cycle.is_confirmed else ", not yet confirmed" }}
      </p>
      {% endif %}
      {% if medication.instructions %}<p class="muted"><bdi>{{ medication.instructions }}</bdi></p>{% endif %}
      {% if change %}
      <p class="change">
        Changed on {{ change.phase.start_date|date }}
        {% if change.previous_phase %}from {{ describe_dosage(change.previous_phase) }}{% endif %}
      </p>
      {% elif medication.start_date %}
      <p class="change">{{ "Starts" if medication.status == "not_started" else "Started" }} on {{ medication.start_date|date }}</p>
      {% endif %}
    </div>
    {{ render_counts(medication) }}
  </li>
  {% endfor %}
</ul>
<p class="caption">Doses are counted from when a medication was added to Linnet. A dose that was not recorded may still have been taken.</p>
{% endcall %}
