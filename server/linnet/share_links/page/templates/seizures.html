{% from "charts.html" import render_axes, render_bar %}
{% from "components.html" import format_scoped_date, render_note, render_section, render_statistic %}
{% set seizures = summary.seizures %}
{% set type_names = {
  "focalAware": "Focal, aware", "focalImpairedAwareness": "Focal, impaired awareness",
  "tonicClonic": "Tonic-clonic", "absence": "Absence", "other": "Other type",
  "unknown": "Not sure of type", none: "Type not recorded",
} %}

{% call render_section("Seizures", "red", seizures) %}
<div class="card seizures">
  <div class="series">
    {% set latest_time = scope.to_local_time(seizures.recent_entries[0].recorded_at) %}
    <dl class="statistics">
      {{ render_statistic("Count", seizures.count) }}
      {{ render_statistic("Longest", seizures.longest_seconds|seconds if seizures.longest_seconds else "Not timed") }}
      {{ render_statistic("Latest", format_scoped_date(scope, latest_time)) }}
      {{ render_statistic("Rescue doses", seizures.rescue_count) }}
    </dl>
    {% set top = seizures.counts_by_day_index.values()|max %}
    {% call render_axes(scope, "Chart of seizures each day, at most " ~ top, 0, top) %}
      {% for day_index, count in seizures.counts_by_day_index.items() %}{{ render_bar(scope, day_index, count / top) }}{% endfor %}
    {% endcall %}
  </div>
  <div>
    <h3 class="caption">Most recent</h3>
    <ul class="rows">
      {% for entry in seizures.recent_entries %}
      <li>
        <p>
          <strong>{{ scope.to_local_time(entry.recorded_at)|date_time }}</strong>
          {% if entry.rescue_medication_given %}<span class="badge">Rescue dose</span>{% endif %}
        </p>
        <p class="muted">
          {{ [entry.seizure_duration_sec and entry.seizure_duration_sec|seconds, type_names[entry.seizure_type], entry.witnessed and "Witnessed"]|select|join(" · ") }}
        </p>
        {{ render_note(entry.note) }}
      </li>
      {% endfor %}
    </ul>
  </div>
</div>
{% endcall %}
