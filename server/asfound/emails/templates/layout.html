{# Tables and inline styles: mail clients drop style sheets and most of CSS layout. #}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ title }}</title>
</head>
<body style="margin:0;padding:0;background:#F4F8FC">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#F4F8FC">
  <tr><td align="center" style="padding:24px 12px">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;font-family:Nunito,ui-rounded,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif;font-size:16px;line-height:24px;color:#0F1F33;text-align:left;overflow-wrap:break-word">
      <tr><td style="padding:22px 28px;border-radius:16px 16px 0 0;background-color:#0A62D0;background-image:linear-gradient(120deg,#0A62D0,#007F78)">
        <table role="presentation" cellpadding="0" cellspacing="0"><tr>
          <td aria-hidden="true" align="center" width="26" style="border:3px solid #FFFFFF;border-radius:10px;font-size:18px;line-height:26px;font-weight:800;color:#2FE6B8">&#10003;</td>
          <td style="padding-left:10px;font-size:22px;font-weight:800;color:#FFFFFF">Asfound</td>
        </tr></table>
      </td></tr>
      <tr><td style="padding:28px;border:1px solid #DFE7F0;border-top:0;border-radius:0 0 16px 16px;background:#FFFFFF">
        {% block overline %}{% endblock %}
        <h1 dir="auto" style="margin:0 0 12px;font-size:26px;line-height:32px;font-weight:800;text-align:left">{% block heading %}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </td></tr>
      <tr><td align="center" style="padding:18px 28px 0;font-size:13px;line-height:18px;color:#55657A">{% block footnote %}{{ footnote }}{% endblock %}</td></tr>
    </table>
  </td></tr>
</table>
</body>
</html>
