{# An inline style costs a CSS parse, so only a photo that does not fill its frame has one. #}
{% macro render_frame(photo, frame_ratio) -%}
{% set frame_style = "height:%.2fmm" | format(frame_width * frame_ratio) %}
<img src="{{ photo.renditions[rendition_size].key | build_image_url }}"
  {%- if photo.height / photo.width != frame_ratio %} class="letterboxed" style="{{ frame_style }}"{% endif %}>
{%- if photo.damage_markers %}
{% set overlay = drawing.build_marker_overlay(photo) %}
{# The viewBox scales and centers as the photo's object-fit does. #}
<svg viewBox="0 0 {{ overlay.width }} {{ overlay.height }}" style="{{ frame_style }}" fill="none">
  <path d="{{ overlay.path }}" stroke="#FFFFFF" stroke-width="13"/>
  <path d="{{ overlay.path }}" stroke="#E01E1E" stroke-width="7"/>
</svg>
{%- endif %}
{%- endmacro %}

{% macro render_caption(slot) -%}
{% set origin = labels.imported_at if slot.photo.capture_source == "library" else labels.taken_at %}
{% if document.linked_report %}{{ earlier_stage if slot.is_earlier else current_stage }} · {% endif %}
{{- labels.photo_name.format(number=slot.number) }}
{%- if photos_per_row > 3 %}&NewLine;{% else %} · {% endif %}
{{- origin.format(time=dates.format_short_datetime(slot.photo.taken_at)) }}
{%- endmacro %}

{% macro render_photo_row(slots) -%}
{% set frame_ratio = drawing.get_frame_ratio(slots | select | map(attribute="photo")) %}
<div class="photos">
  {%- for slot in slots %}{% if slot %}{{ render_frame(slot.photo, frame_ratio) }}{% else %}<span></span>{% endif %}{% endfor -%}
  &NewLine;
  {%- if photos_per_row == 3 %}
    {#- Hundreds of photos: tab stops need no box per caption, and align to within 1 mm here. #}
    {%- for slot in slots %}{{ render_caption(slot) }}&Tab;{% endfor %}
  {%- else %}
    {%- for slot in slots %}<span>{{ render_caption(slot) if slot }}</span>{% endfor %}
  {%- endif -%}
</div>
{%- endmacro %}
