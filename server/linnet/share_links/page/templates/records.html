{% from "components.html" import render_note, render_section %}

{% if "treatments" in scope.areas %}
{% call render_section("Treatments", "teal", summary.treatments) %}
<ul class="card rows">
  {% for treatment in summary.treatments %}
  <li class="dated">
    <p class="muted">
      {% if treatment.end_date is none and treatment.kind != "surgery" %}From {% endif %}{{ treatment.start_date|date }}
      {% if treatment.end_date and treatment.end_date > treatment.start_date %}to {{ treatment.end_date|date }}{% endif %}
    </p>
    <div>
      <h3>
        <bdi>{{ treatment.title }}</bdi>
        {% if treatment.kind != "other" %}<span class="badge">{{ treatment.kind|capitalize }}</span>{% endif %}
      </h3>
      {{ render_note(treatment.notes) }}
    </div>
  </li>
  {% endfor %}
</ul>
{% endcall %}
{% endif %}

{% if "appointments" in scope.areas %}
{% call render_section("Appointments", "blue", summary.appointments) %}
<ul class="card rows">
  {% for group in summary.group_appointments() %}
  {% set appointment = group[0] %}
  <li class="dated">
    <p class="muted">
      {% if group|length > 1 %}
      {{ scope.to_local_time(group[-1].starts_at)|date }} to {{ scope.to_local_time(appointment.starts_at)|date }}
      {% else %}
      {{ scope.to_local_time(appointment.starts_at)|date_time }}
      {% endif %}
    </p>
    <div>
      <h3>
        <bdi>{{ appointment.title }}</bdi>
        {% if group|length > 1 %}<span class="badge">{{ group|length }} appointments</span>{% endif %}
        {% if appointment.status == "cancelled" %}<span class="badge grey">Cancelled</span>{% endif %}
      </h3>
      <p class="muted">
        {% for detail in [appointment.clinician, appointment.location]|select %}{{ "" if loop.first else " · " }}<bdi>{{ detail }}</bdi>{% endfor %}
      </p>
      {{ render_note(appointment.notes) }}
    </div>
  </li>
  {% endfor %}
</ul>
{% endcall %}
{% endif %}

{% if "conditions" in scope.areas %}
{% call render_section("Other conditions", "green", summary.conditions) %}
<ul class="card rows">
  {% for condition in summary.conditions %}
  <li>
    <h3><bdi>{{ condition.label }}</bdi> {% if condition.code %}<span class="badge">{{ condition.code }}</span>{% endif %}</h3>
    {% if condition.since %}<p class="muted">Since {{ condition.since|date }}</p>{% endif %}
    {{ render_note(condition.notes) }}
  </li>
  {% endfor %}
</ul>
{% endcall %}
{% endif %}

{% if "questions" in scope.areas %}
{% call render_section("Open questions", "amber", summary.questions, "No open questions recorded.") %}
{% set titles = summary.list_record_titles() %}
<ul class="card rows">
  {% for question in summary.questions %}
  <li>
    <h3><bdi>{{ question.text }}</bdi></h3>
    <p class="muted">
      {% for label, record_id in [("About", question.parent_id), ("To ask at", question.appointment_id)] if record_id in titles %}
      {{ "" if loop.first else "· " }}{{ label }} <bdi>{{ titles[record_id] }}</bdi>
      {% endfor %}
    </p>
  </li>
  {% endfor %}
</ul>
{% endcall %}
{% endif %}
