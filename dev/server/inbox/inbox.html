<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lakmus inbox ({{len .}})</title>
    <style>
      :root {
        color-scheme: light dark;
        font: 16px/1.5 system-ui, sans-serif;
      }
      body {
        max-width: 44rem;
        margin: 0 auto;
        padding: 1rem;
        overflow-wrap: anywhere;
      }
      article {
        padding: 0.75rem 0;
        border-top: 1px solid #8886;
      }
      h2,
      article p {
        margin: 0;
        font-size: 1rem;
      }
      pre {
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Lakmus inbox</h1>
      <p>
        Mail that the development server has sent since it started, newest first. None of it leaves
        this computer. <a href="/">Reload</a> · <a href="/messages">JSON</a>
      </p>
      {{range .}}
      <article>
        <h2><a href="/message?id={{.MessageID}}">{{.Subject}}</a></h2>
        <p>To {{.To}} at {{.ReceivedAt.Local.Format "15:04:05"}}</p>
        <details>
          <summary>Plain-text part</summary>
          <pre>{{.Text}}</pre>
        </details>
      </article>
      {{else}}
      <article>No mail yet. Publish a verdict or reject a report, then reload.</article>
      {{end}}
    </main>
  </body>
</html>
