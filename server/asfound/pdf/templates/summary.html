{% macro render_condition(numbered_zone) -%}
{% if numbered_zone and numbered_zone.zone.condition %}{{ macros.render_badge(numbered_zone.zone.condition) }}
{%- elif numbered_zone and not numbered_zone.zone.is_inspected %}{{ macros.render_badge("not_inspected") }}
{%- else %}–{% endif %}
{%- endmacro %}
{% set photo_count = document.zones | map(attribute="photos") | map("length") | sum %}
{% set degraded_zone_count = zone_pairs | selectattr("has_condition_degraded") | list | length %}
<h2 data-bookmark="{{ labels.summary }}">
  {{- labels.summary -}}
  <span class="totals">
    {{- document.zones | length | format_count(labels.zone_count) }}
    {% if photo_count %} · {{ photo_count | format_count(labels.photo_count) }}{% endif %}
    {% if degraded_zone_count %} · {{ degraded_zone_count | format_count(labels.degraded_zone_count) }}{% endif %}
  </span></h2>
<table class="summary">
  {% if document.linked_report %}
  <thead><tr><th class="name"></th><th class="condition">{{ earlier_stage }}</th><th class="condition">{{ current_stage }}</th><th class="condition"></th><th></th><th class="count"></th></tr></thead>
  {% endif %}
  {% for pair in zone_pairs %}
  <tr>
    <td class="name"><a href="#zone-{{ loop.index }}">{{ macros.render_zone_title(pair) }}</a></td>
    {% if document.linked_report %}
    <td>{{ render_condition(pair.earlier) }}</td>
    <td>{{ render_condition(pair.current) }}</td>
    <td>{{ macros.render_change_badge(pair) }}</td>
    {% else %}
    <td class="condition">{{ render_condition(pair.current) }}</td>
    {% endif %}
    <td>{{ pair.current.zone.note | split_paragraphs | join(" · ") | truncate(28 if document.linked_report else 64, true, "…", 0) if pair.current }}</td>
    <td class="count">{{ pair.current.zone.photos | length | format_count(labels.photo_count) if pair.current and pair.current.zone.photos }}</td>
  </tr>
  {% endfor %}
</table>
{% if document.linked_report and earlier_photo_limit %}
<p class="notice">{{ labels.omitted_photos_notice.format(reference=document.linked_report.id | format_report_reference) }}</p>
{% endif %}
