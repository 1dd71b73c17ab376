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
{% for slots in pair.current | arrange_photos(photos_per_row) %}{{ render_photo_row(slots) }}{% endfor %}
{% endfor %}
