{% extends "layout.html" %}
{% block heading %}{{ text.heading }}{% endblock %}
{% block content %}
<p style="margin:0 0 20px">{{ text.instruction }}</p>
<p style="margin:0 0 20px;padding:20px 0 20px 8px;border-radius:12px;background:#E4F0FE;font-size:36px;line-height:40px;font-weight:800;letter-spacing:8px;text-align:center;color:#0A62D0">{{ code }}</p>
<p style="margin:0;font-size:14px;line-height:20px;color:#55657A">{{ validity }}</p>
{% endblock %}
{% block footnote %}{{ text.footnote }}{% endblock %}
