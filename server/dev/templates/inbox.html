<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Asfound development inbox</title>
    <link rel="icon" href="data:,">
    <style>{% include "inbox.css" %}</style>
  </head>
  <body>
    <header>
      <div>
        <h1>Asfound inbox</h1>
        <p>Mail from the development server lands here and goes nowhere else.</p>
      </div>
      <form role="search">
        <input type="search" name="to" value="{{ to }}" placeholder="Filter by recipient" aria-label="Filter by recipient">
      </form>
    </header>
    {% if message %}
    <main>
      <nav aria-label="Messages">
        {% for mail in mails %}
        <a href="?{{ {'to': to, 'mail_id': mail.id} | urlencode }}" {% if mail.id == selected_id %}aria-current="true"{% endif %}>
          <span class="recipient">{{ mail.to }}</span>
          <time datetime="{{ mail.received_at.isoformat() }}"></time>
          <strong>{{ mail.subject }}</strong>
          {% if mail.attachment_names %}<span class="badge">PDF</span>{% endif %}
        </a>
        {% endfor %}
      </nav>
      <article>
        <div class="headers">
          <h2>{{ message["Subject"] }}</h2>
          <dl>
            {% for name in ["From", "To", "Reply-To"] if name in message %}
            <dt>{{ name }}</dt>
            <dd>{{ message[name] }}</dd>
            {% endfor %}
          </dl>
          {% for attachment in message.iter_attachments() %}
          <a class="button primary" href="/dev/mails/{{ selected_id }}/attachments/{{ loop.index0 }}" target="_blank">
            {{ attachment.get_filename() }} · {{ attachment.get_content() | length | filesizeformat }}
          </a>
          {% endfor %}
          <a class="button" href="/dev/mails/{{ selected_id }}" download="{{ selected_id }}.eml">Raw message</a>
        </div>
        <iframe title="Message body" sandbox srcdoc="{{ message.get_body(('html', 'plain')).get_content() }}"></iframe>
      </article>
    </main>
    {% else %}
    <main class="empty">
      <h2>No mail yet</h2>
      <p>Ask for a sign-in code or sign a report. This page updates by itself.</p>
    </main>
    {% endif %}
    <script>
      for (const time of document.querySelectorAll('time')) {
        time.textContent = new Date(time.dateTime).toLocaleTimeString([], { timeStyle: 'short' });
      }
      document.querySelector('[aria-current]')?.scrollIntoView({ block: 'nearest' });

      const query = new URLSearchParams({ to: {{ to | tojson }} });
      setInterval(async () => {
        const mails = await (await fetch(`/dev/mails?${query}`)).json();
        if (mails.length !== {{ mails | length }}) location.assign(`?${query}`);
      }, 2000);
    </script>
  </body>
</html>
