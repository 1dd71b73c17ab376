{# Frame widths divide one 89.5 mm column, with 3 mm between frames. #}
{% set photos_per_column, frame_width = (1, 89.5) if has_large_photos else (2, 43.25) %}

{% macro render_stage(stage, signed_at, numbered_zone) -%}
<div class="stage">
  {%- if numbered_zone and numbered_zone.zone.condition %}{{ macros.render_badge(numbered_zone.zone.condition) }}{% endif -%}
  {{ stage | upper }} · {{ dates.format_short_date(signed_at) -}}
</div>
{%- endmacro %}

{% macro render_note(numbered_zone, absence_label) -%}
{% if not numbered_zone %}<div class="placeholder">{{ absence_label }}</div>
{%- elif numbered_zone.zone.note %}{{ macros.render_paragraphs(numbered_zone.zone.note) }}
{%- elif not numbered_zone.zone.photos %}<div class="placeholder">{{ labels.no_photo_or_note if numbered_zone.zone.is_inspected else labels.not_inspected }}</div>
{%- endif %}
{%- endmacro %}

{% for pair in zone_pairs %}
{% set earlier_photos = pair.earlier.zone.photos[:earlier_photo_limit] if pair.earlier else () %}
{% set current_photos = pair.current.zone.photos if pair.current else () %}
{% set earlier_note = render_note(pair.earlier, labels.absent_from_earlier_report) %}
{% set current_note = render_note(pair.current, labels.absent_from_current_report) %}
<h2 id="zone-{{ loop.index }}" data-bookmark="{{ macros.render_zone_title(pair) }}">
  {{- macros.render_zone_title(pair) }}{{ macros.render_change_badge(pair) -}}
</h2>
<div class="compared">
<div class="stages">{{ render_stage(earlier_stage, document.linked_report.signed_at, pair.earlier) }}{{ render_stage(current_stage, document.signed_at, pair.current) }}</div>
{% if earlier_note or current_note %}
{# A table, because its cells can continue on the next page and inline blocks cannot. #}
<table class="note{{ ' before-photos' if earlier_photos or current_photos }}"><tr><td class="earlier">{{ earlier_note }}</td><td class="current">{{ current_note }}</td></tr></table>
{% endif %}
{% for offset in range(0, [earlier_photos | length, current_photos | length] | max, photos_per_column) %}
{% set earlier_row = earlier_photos[offset:offset + photos_per_column] %}
{% set current_row = current_photos[offset:offset + photos_per_column] %}
{% set frame_height = drawing.get_frame_height(earlier_row + current_row, frame_width) %}
<div class="photos">
  {%- for photo in earlier_row %}{{ macros.render_photo(photo, pair.earlier.number, offset + loop.index, frame_width, frame_height, earlier_stage) }}{% endfor -%}
  {%- for _ in range(photos_per_column - earlier_row | length) %}<figure style="width:{{ frame_width }}mm"></figure>{% endfor -%}
  {%- for photo in current_row %}{{ macros.render_photo(photo, pair.current.number, offset + loop.index, frame_width, frame_height, current_stage) }}{% endfor -%}
</div>
{% endfor %}
</div>
{% endfor %}
