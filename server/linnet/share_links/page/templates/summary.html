{% extends "base.html" %}
{% set scope = summary.scope %}
{% set profile = summary.profile %}
{% set area_names = {
  "medications": "medications", "seizures": "seizures", "symptoms": "symptoms", "mood": "mood",
  "customTrackers": "other trackers", "wearables": "wearables", "treatments": "treatments",
  "appointments": "appointments", "conditions": "other conditions", "questions": "questions",
} %}
{% block printed_name %}{{ profile.display_name or "" }}{% endblock %}
{% block content %}
<main>
  {% if link.is_preview %}
  <p class="notice amber"><strong>Preview.</strong> This is what your doctor or nurse will see.</p>
  {% endif %}
  <div class="patient">
    <div>
      <h1><bdi>{{ profile.display_name or "Name not recorded" }}</bdi></h1>
      <p class="diagnosis">
        <bdi>{{ profile.diagnosis_text or "Diagnosis not recorded" }}</bdi>
        {% if profile.diagnosis_code %}<span class="badge">{{ profile.diagnosis_code }}</span>{% endif %}
      </p>
      {% if profile.diagnosis_date %}<p class="muted">Diagnosed {{ profile.diagnosis_date|date }}</p>{% endif %}
    </div>
    <dl class="card facts">
      <dt>Covers</dt>
      <dd>{{ scope.first_date|date }} to {{ scope.last_date|date }}</dd>
      <dt>Last updated</dt>
      <dd>{{ scope.to_local_time(summary.updated_at)|date_time if summary.updated_at else "Nothing recorded" }}</dd>
    </dl>
  </div>
  {% set unshared_areas = area_names|reject("in", scope.areas)|list %}
  {% if unshared_areas %}
  <p class="notice unshared">
    <strong>Not shared:</strong>
    {% for area in unshared_areas %}{{ area_names[area] }}{{ "." if loop.last else ", " }}{% endfor +%}
    This page does not say whether anything was recorded there.
  </p>
  {% endif %}

  {% if "medications" in scope.areas %}{% include "medications.html" %}{% endif %}
  {% if "seizures" in scope.areas %}{% include "seizures.html" %}{% endif %}
  {% include "trackers.html" %}
  {% if "wearables" in scope.areas %}{% include "wearables.html" %}{% endif %}
  {% include "records.html" %}
</main>
<footer class="muted">
  Recorded in Linnet by the patient or their carers, and not checked by a clinician.
  Dates and times are for {{ scope.time_zone.key|replace("_", " ") }}.
  {% if not link.is_preview %}This link expires on {{ link.expires_at.astimezone(scope.time_zone)|date_time }}.{% endif %}
</footer>
{% endblock %}
