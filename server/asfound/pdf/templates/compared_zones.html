{% macro render_stage(stage, signed_at, numbered_zone, has_other_name=false) -%}
<div class="stage">
  {%- if numbered_zone and numbered_zone.zone.condition %}{{ macros.render_badge(numbered_zone.zone.condition) }}{% endif -%}
  {{ stage | upper }} · {{ dates.format_short_date(signed_at) }}
  {%- if has_other_name %} · {{ numbered_zone.zone.name }}{% endif -%}
</div>
{%- endmacro %}

{% macro render_note(numbered_zone, absence_label) -%}
{% if not numbered_zone %}<div class="placeholder">{{ absence_label }}</div>
{%- elif numbered_zone.zone.note %}{{ macros.render_paragraphs(numbered_zone.zone.note) }}
{%- elif not numbered_zone.zone.photos %}<div class="placeholder">{{ labels.no_photo_or_note if numbered_zone.zone.is_inspected else labels.not_inspected }}</div>
{%- endif %}
{%- endmacro %}

{% for pair in zone_pairs %}
{% set photo_rows = pair | arrange_compared_photos(photos_per_row, earlier_photo_limit) %}
{% set earlier_note = render_note(pair.earlier, labels.absent_from_earlier_report) %}
{% set current_note = render_note(pair.current, labels.absent_from_current_report) %}
<h2 id="zone-{{ loop.index }}" data-bookmark="{{ macros.render_zone_title(pair) }}">
  {{- macros.render_zone_title(pair) }}{{ macros.render_change_badge(pair) -}}
</h2>
<div class="compared">
<div class="stages">{{ render_stage(earlier_stage, document.linked_report.signed_at, pair.earlier, pair.is_renamed) }}{{ render_stage(current_stage, document.signed_at, pair.current) }}</div>
{% if earlier_note or current_note %}
{# A table, because its cells can continue on the next page and inline blocks cannot. #}
<table class="note{{ ' before-photos' if photo_rows }}"><tr><td class="earlier">{{ earlier_note }}</td><td class="current">{{ current_note }}</td></tr></table>
{% endif %}
{% for slots in photo_rows %}{{ render_photo_row(slots) }}{% endfor %}
</div>
{% endfor %}
