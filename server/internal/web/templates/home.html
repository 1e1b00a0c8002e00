{{define "head"}}
  <link rel="stylesheet" href="{{buildAssetPath "home.css"}}">
{{- end}}

{{define "main"}}
{{- if and .IsFirstPage (not .CategoryID)}}
<div class="invitation hero">
  {{- template "invitation" .AppLinks}}
  <div class="test-strips" aria-hidden="true">
    {{- range .Ratings}}{{with describeRating .}}
    <span class="test-strip"><span class="tone-{{.Tone.Name}}">{{template "icon" .Icon}}</span></span>
    {{- end}}{{end}}
  </div>
</div>
{{- end}}

<h1 class="page-title">{{.Heading}}</h1>
<nav class="chips" aria-label="{{t "home.categories"}}">
  <a href="{{.BuildListLink ""}}"{{if not .CategoryID}} aria-current="true"{{end}}>{{t "home.allCategories"}}</a>
  {{- range .Categories}}
  <a href="{{$.BuildListLink .ID}}"{{if eq .ID $.CategoryID}} aria-current="true"{{end}}>{{getCategoryName .}}</a>
  {{- end}}
</nav>

{{- if .Cards}}
{{- template "cards" .Cards}}
{{- else}}
<div class="empty-state">
  <span class="empty-state-icon">{{template "icon" "inbox"}}</span>
  {{- if .IsFirstPage}}
  <h2>{{t "home.empty"}}</h2>
  <p>{{t "home.emptyHint"}}</p>
  {{- else}}
  <h2>{{t "home.noOlder"}}</h2>
  {{- end}}
</div>
{{- end}}

{{- if or .NextPageLink (not .IsFirstPage)}}
<nav class="pagination" aria-label="{{t "home.pages"}}">
  {{- if not .IsFirstPage}}
  <a class="button button-tonal" href="{{.BuildListLink .CategoryID}}">{{template "icon" "arrow-left"}}{{t "home.newest"}}</a>
  {{- end}}
  {{- with .NextPageLink}}
  <a class="button" rel="next" href="{{.}}">{{t "home.older"}}{{template "icon" "arrow-right"}}</a>
  {{- end}}
</nav>
{{- end}}

<section class="legend">
  <h2 class="section-label">{{t "home.ratings"}}</h2>
  <dl class="card">
    {{- range .Ratings}}{{with describeRating .}}
    <div>
      <dt>{{template "badge" .}}</dt>
      <dd>{{.Description}}</dd>
    </div>
    {{- end}}{{end}}
  </dl>
</section>
{{- end}}
