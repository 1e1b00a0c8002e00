{{define "head"}}
  <link rel="stylesheet" href="{{buildAssetPath "verdict.css"}}">
  <meta property="article:published_time" content="{{formatTimestamp .Verdict.PublishedAt}}">
  {{- with .ClaimReview}}
  <script type="application/ld+json">{{.}}</script>
  {{- end}}
{{- end}}

{{define "main"}}
<div class="verdict-layout">
  <article class="verdict">
    {{- template "claim" .}}
    {{- if .Verdict.Retraction}}{{template "retraction" .Verdict.Retraction}}{{else}}{{template "rating" .}}{{end}}
    {{- template "byline" .Verdict}}
    {{- template "question" .Verdict}}
    {{- template "findings" .Verdict}}
    {{- template "sources" .Verdict}}
    {{- template "corrections" .Verdict}}
  </article>
  <div class="sidebar">
    <div class="invitation">{{template "invitation" .AppLinks}}</div>
    {{- with .RelatedCards}}
    <section>
      <h2 class="section-label">{{t "verdict.related"}}</h2>
      {{- template "cards" .}}
    </section>
    {{- end}}
  </div>
</div>
{{- end}}

{{/* A long claim would push its rating off the screen, so it also gets a badge above it. */}}
{{define "claim"}}
{{- $length := countCharacters .Verdict.ClaimTitle}}
{{- $isLong := gt $length 300}}
<header>
  <p class="metadata">
    <a href="{{.BuildListLink .Verdict.CategoryID}}">{{.CategoryName}}</a>
    {{template "date" .Verdict.PublishedAt}}
    {{- if gt .Verdict.ReportCount 1}}
    <span class="with-icon">{{template "icon" "users"}}{{describeReportCount .Verdict.ReportCount}}</span>
    {{- end}}
    {{- if .Verdict.Corrections}}
    <a class="with-icon" href="#corrections">{{template "icon" "edit-3"}}{{t "verdict.corrected" (formatDate .CorrectedAt)}}</a>
    {{- end}}
  </p>
  {{- if $isLong}}
  <p class="claim-badge">
    {{- if .Verdict.Retraction -}}
    <span class="badge tone-neutral">{{template "icon" "slash"}}{{t "verdict.retracted"}}</span>
    {{- else}}{{template "badge" describeRating .Verdict.Value}}{{end -}}
  </p>
  {{- end}}
  <h1 class="claim{{if $isLong}} claim-long{{else if gt $length 140}} claim-medium{{end}}" dir="auto">{{.Verdict.ClaimTitle}}</h1>
</header>
{{- end}}

{{define "rating"}}
{{- with $rating := describeRating .Verdict.Value}}
<section class="rating tone-{{.Tone.Name}}">
  <h2>{{template "icon" .Icon}}<span class="visually-hidden">{{t "verdict.rating"}}: </span>{{.Label}}</h2>
  <p>{{.Description}}</p>
  <div class="rating-scale" aria-hidden="true">
    {{- range $.RatingScale}}
    <span{{if eq . $rating.Value}} class="is-current"{{end}}>{{(describeRating .).Label}}</span>
    {{- end}}
  </div>
</section>
{{- end}}
{{- end}}

{{define "retraction"}}
<section class="rating tone-neutral">
  <h2>{{template "icon" "slash"}}{{t "verdict.retracted"}}</h2>
  <p class="multiline" dir="auto">{{.Reason}}</p>
  <p class="caption">{{t "verdict.retractedOn" (formatDate .CreatedAt)}}</p>
</section>
{{- end}}

{{define "byline"}}
<div class="byline">
  {{- if .Publisher}}
  <span class="avatar">{{template "icon" "book-open"}}</span>
  <p>
    <a href="{{.Publisher.URL}}">{{t "verdict.checkedBy" .Publisher.Name}}</a>
    <span class="caption">{{t "verdict.publisherNote"}}</span>
  </p>
  {{- else if .Author}}
  <span class="avatar">{{template "icon" "user"}}</span>
  <p>
    <strong>{{.Author.DisplayName}}</strong>
    <span class="caption">{{getRoleName .Author.Role}}</span>
  </p>
  {{- end}}
  <a class="button button-tonal" href="lakmus://verdict/{{.ID}}">{{template "icon" "smartphone"}}{{t "verdict.openInApp"}}</a>
</div>
{{- end}}

{{define "question"}}
{{- if or .Question .CheckedURL}}
<div class="card rows">
  {{- with .Question}}
  <section class="question">
    <h2 class="section-label">{{t "verdict.question"}}</h2>
    <p class="multiline" dir="auto">{{.}}</p>
  </section>
  {{- end}}
  {{- with .CheckedURL}}
  <a class="link-row" href="{{.}}" rel="nofollow noreferrer ugc">
    {{- template "icon" "link"}}
    <span>{{extractHost .}} <span class="caption">{{t "verdict.checkedPublication"}}</span></span>
    {{template "icon" "external-link" -}}
  </a>
  {{- end}}
</div>
{{- end}}
{{- end}}

{{define "findings"}}
{{- with splitParagraphs .Body}}
<section class="prose">
  <h2 class="section-label">{{if $.Publisher}}{{t "verdict.publisherFindings" $.Publisher.Name}}{{else}}{{t "verdict.findings"}}{{end}}</h2>
  {{- range .}}
  <p dir="auto">{{.}}</p>
  {{- end}}
</section>
{{- end}}
{{- end}}

{{define "sources"}}
{{- with .Sources}}
<section>
  <h2 class="section-label">{{t "verdict.sources"}}</h2>
  <ul class="card rows">
    {{- range .}}
    <li>
      <a class="link-row" href="{{.URL}}">
        {{- template "icon" "book-open"}}
        <span>
          <bdi>{{.Title}}</bdi>
          {{- if ne .Title (extractHost .URL)}}
          <span class="caption">{{extractHost .URL}}</span>
          {{- else if $.Publisher}}
          <span class="caption">{{t "verdict.fullReview"}}</span>
          {{- end}}
        </span>
        {{template "icon" "external-link" -}}
      </a>
    </li>
    {{- end}}
  </ul>
</section>
{{- end}}
{{- end}}

{{define "corrections"}}
{{- with .Corrections}}
<section id="corrections">
  <h2 class="section-label">{{t "verdict.corrections"}}</h2>
  <ul class="card rows">
    {{- range .}}
    <li class="correction">
      <span class="caption">{{template "date" .CreatedAt}}</span>
      <p class="multiline" dir="auto">{{.Note}}</p>
    </li>
    {{- end}}
  </ul>
</section>
{{- end}}
{{- end}}
