<!doctype html>
<html lang="{{.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Title}} · Lakmus</title>
  <meta name="description" content="{{.Description}}">
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" content="#F3F1FA" media="(prefers-color-scheme: light)">
  <meta name="theme-color" content="#0E0B1C" media="(prefers-color-scheme: dark)">
  {{- if .IsNoIndex}}
  <meta name="robots" content="noindex">
  {{- else}}
  <link rel="canonical" href="{{.CanonicalURL}}">
  <link rel="alternate" hreflang="en" href="{{.PublicURL}}{{.BuildLanguageLink "en"}}">
  <link rel="alternate" hreflang="pl" href="{{.PublicURL}}{{.BuildLanguageLink "pl"}}">
  <link rel="alternate" hreflang="x-default" href="{{.PublicURL}}{{.BuildLanguageLink ""}}">
  {{- end}}
  <meta property="og:site_name" content="Lakmus">
  <meta property="og:type" content="{{if .IsArticle}}article{{else}}website{{end}}">
  <meta property="og:locale" content="{{t "site.territory"}}">
  <meta property="og:url" content="{{.CanonicalURL}}">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:description" content="{{.Description}}">
  <meta property="og:image" content="{{.PreviewImageURL}}">
  <meta property="og:image:width" content="1200">
  <meta property="og:image:height" content="630">
  <meta name="twitter:card" content="summary_large_image">
  <meta name="twitter:title" content="{{.Title}}">
  <link rel="alternate" type="application/atom+xml" title="Lakmus" href="{{.BuildLink "/feed.xml"}}">
  <link rel="icon" type="image/svg+xml" href="{{buildAssetPath "images/logo.svg"}}">
  <link rel="apple-touch-icon" href="{{buildAssetPath "images/icon.png"}}">
  <link rel="preload" as="font" type="font/woff2" href="/assets/fonts/inter-latin.woff2" crossorigin>
  <link rel="preload" as="font" type="font/woff2" href="/assets/fonts/spline-sans-latin.woff2" crossorigin>
  <link rel="stylesheet" href="{{buildAssetPath "theme.css"}}">
  <link rel="stylesheet" href="{{buildAssetPath "site.css"}}">
  {{- block "head" .}}{{end}}
</head>
<body>
  <header class="site-header">
    <a class="skip-link button" href="#content">{{t "site.skipLink"}}</a>
    <div class="container">
      <a class="brand" href="{{.BuildLink "/"}}"><img src="{{buildAssetPath "images/logo.svg"}}" alt="" width="32" height="32">Lakmus</a>
      <nav class="language-switch" aria-label="{{t "site.language"}}">
        <a href="{{.BuildLanguageLink "en"}}" lang="en" hreflang="en"{{if eq .Language "en"}} aria-current="true"{{end}}>English</a>
        <a href="{{.BuildLanguageLink "pl"}}" lang="pl" hreflang="pl"{{if eq .Language "pl"}} aria-current="true"{{end}}>Polski</a>
      </nav>
    </div>
  </header>
  <main id="content" class="container">
    {{- template "main" .}}
  </main>
  <footer class="site-footer">
    <div class="container">
      <p><strong>Lakmus</strong> {{t "site.description"}}</p>
      <nav aria-label="{{t "site.links"}}">
        <a href="{{.BuildLink "/"}}">{{t "site.verdicts"}}</a>
        <a href="{{.BuildLink "/privacy"}}">{{t "site.privacy"}}</a>
        <a href="{{.BuildLink "/feed.xml"}}">{{t "site.feed"}}</a>
      </nav>
    </div>
  </footer>
</body>
</html>
