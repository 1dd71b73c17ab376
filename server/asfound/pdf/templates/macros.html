{% macro render_badge(name) -%}
<span class="badge {{ name }}">{{ labels[name] }}</span>
{%- endmacro %}

{% macro render_change_badge(pair) -%}
{% if pair.has_condition_degraded %}{{ render_badge("degraded") }}
{%- elif not pair.earlier %}{{ render_badge("added") }}
{%- elif not pair.current %}{{ render_badge("removed") }}
{%- endif %}
{%- endmacro %}

{# A removed zone has no position in this report, so it has no number. #}
{% macro render_zone_title(pair) -%}
{% if pair.current %}{{ pair.current.number }}. {{ pair.current.zone.name }}
{%- else %}{{ pair.earlier.zone.name }}
{%- endif %}
{%- endmacro %}

{% macro render_paragraphs(text) -%}
{% for paragraph in text | split_paragraphs %}<p class="{{ paragraph | detect_direction }}">{{ paragraph }}</p>{% endfor %}
{%- endmacro %}

{# Lengths are in millimeters. The overlay's viewBox scales as the photo's object-fit does. #}
{% macro render_photo(photo, zone_number, photo_number, width, height, stage="") -%}
{% set size = "width:%smm;height:%smm" | format(width, height) %}
{% set caption = labels.library_caption if photo.capture_source == "library" else labels.camera_caption %}
<figure style="width:{{ width }}mm"><img src="{{ photo.renditions[rendition_size].key | build_image_url }}" style="{{ size }}" alt="">
  {%- if photo.damage_markers %}
  {% set path = drawing.build_marker_path(photo) %}
  {% set long_edge = [photo.width, photo.height] | max %}
  <svg viewBox="0 0 {{ photo.width }} {{ photo.height }}" style="{{ size }}" fill="none">
    <path d="{{ path }}" stroke="#FFFFFF" stroke-width="{{ long_edge * 0.013 }}"/>
    <path d="{{ path }}" stroke="#E01E1E" stroke-width="{{ long_edge * 0.007 }}"/>
  </svg>
  {% endif -%}
  {% if stage %}{{ stage }} · {% endif %}
  {{- caption.format(number="%d.%d" | format(zone_number, photo_number), time=dates.format_short_datetime(photo.taken_at)) -}}
</figure>
{%- endmacro %}
