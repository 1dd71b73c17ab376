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
