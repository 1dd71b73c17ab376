{% import "macros.html" as macros with context %}
{% from "photos.html" import render_photo_row with context %}
{% set report_name = labels.report.format(reference=document.id | format_report_reference) %}
<!doctype html>
<html lang="{{ document.language }}">
<head>
  <title>{{ title }} · {{ document.subject }}</title>
  <meta name="author" content="{{ document.issuer_name }}">
  <meta name="description" content="{{ report_name }}">
  <meta name="generator" content="Asfound">
  <meta name="dcterms.created" content="{{ document.received_at.isoformat(timespec='seconds') }}">
  <style>
    .photos { tab-size: {{ frame_pitch }}mm }
    .photos > img, .photos > svg, .photos > span { width: {{ frame_width }}mm }
    .photos > svg { margin-left: -{{ frame_pitch }}mm }
  </style>
</head>
<body>
  <header
    data-footer="{{ report_name }} · {{ document.subject | truncate(50, true, '…', 0) }} · {{ labels.made_with }}"
    data-page-count-separator="{{ labels.page_count_separator }}">
    <div class="emblem">
      {% if document.logo_key %}
      <img class="logo" src="{{ document.logo_key | build_image_url }}" alt="">
      {% else %}
      <div class="initials">{{ document.issuer_name | get_initials }}</div>
      {% endif %}
    </div>
    <div class="issuer">
      <b>{{ document.issuer_name }}</b>
      {{ document.company_address | split_paragraphs | join(", ") }}
    </div>
    <div class="reference">{{ report_name }}<br>{{ dates.format_long_datetime(document.signed_at) }}</div>
  </header>
  <div class="rule"></div>
  <div class="overline">{{ title }}</div>
  <h1 class="{{ 'long' if document.subject | length > 36 }}">{{ document.subject }}</h1>
  {% include "details.html" %}
  {% include "summary.html" %}
  {% include "compared_zones.html" if document.linked_report else "zones.html" %}
  {% if document.general_comment %}
  <h2>{{ labels.general_comment }}</h2>
  {{ macros.render_paragraphs(document.general_comment) }}
  {% endif %}
  {% include "signatures.html" %}
</body>
</html>
