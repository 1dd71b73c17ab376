{# Frame widths divide the 182 mm text block, with 3 mm between frames. #}
{% set photos_per_row, frame_width = (2, 89.5) if has_large_photos else (3, 58.66) %}
{% for pair in zone_pairs %}
{% set zone = pair.current.zone %}
<h2 id="zone-{{ loop.index }}" data-bookmark="{{ macros.render_zone_title(pair) }}">
  {{- macros.render_zone_title(pair) }}{{ macros.render_badge(zone.condition) if zone.condition -}}
</h2>
{% if zone.note %}
<div class="note{{ ' before-photos' if zone.photos }}">{{ macros.render_paragraphs(zone.note) }}</div>
{% elif not zone.photos %}
<div class="placeholder">{{ labels.no_photo_or_note if zone.is_inspected else labels.not_inspected }}</div>
{% endif %}
{% for row in zone.photos | batch(photos_per_row) %}
{% set offset = loop.index0 * photos_per_row %}
<div class="photos">
  {%- for photo in row %}{{ macros.render_photo(photo, pair.current.number, offset + loop.index, frame_width, drawing.get_frame_height(row, frame_width)) }}{% endfor -%}
</div>
{% endfor %}
{% endfor %}
