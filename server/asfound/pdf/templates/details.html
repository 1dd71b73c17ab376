<div class="details">
  <div class="parties">
    <div class="detail">
      {{ labels.client }}<b>{{ document.client_name }}</b>{{ document.client_email }}
      {%- if document.client_phone %}<br>{{ document.client_phone }}{% endif %}
    </div><div class="detail">
      {{ labels.author }}<b>{{ document.author_name }}</b>{{ document.author_email }}
    </div><div class="detail">
      {% if document.linked_report %}
      {{ labels.compared_with }}
      <b>{{ earlier_stage }} · {{ dates.format_short_date(document.linked_report.signed_at) }}</b>
      {{ labels.report.format(reference=document.linked_report.id | format_report_reference) }}
      {% else %}
      {{ labels.date }}<b>{{ dates.format_long_date(document.signed_at) }}</b>
      {% endif %}
    </div>
  </div>
  {% if field_pairs %}
  <div class="fields">
    {% for field in field_pairs -%}
    <div class="detail">
      {{ field.label }}<b>{{ field.value or "–" }}</b>
      {%- if field.earlier_value %}{{ labels.earlier_value.format(stage=earlier_stage, value=field.earlier_value) }}{% endif -%}
    </div>
    {%- endfor %}
  </div>
  {% endif %}
</div>
