{{define "main"}}
<article class="document prose">
  <h1 class="page-title">Privacy</h1>
  <p class="lead">You can read verdicts and send reports without an account. Lakmus shows no ads and does not track you.</p>

  <section class="card">
    <h2>Your e-mail address</h2>
    <p>We use it for one thing: to send you the result of your report. It is stored encrypted, apart from the report, and fact-checkers never see it. It is deleted as soon as the result is sent, and after 60 days at the latest.</p>
  </section>

  <h2>What a report contains</h2>
  <p>We keep the link, the question, the description and the screenshots that you send, with your marks and the app’s language. Fact-checkers see them to do their work. Location and other metadata are removed from screenshots. A screenshot that was uploaded but never sent with a report is deleted after 24 hours.</p>
  <p>A report also carries a random identifier that the app creates on your phone. It enforces the daily limit of reports, and fact-checkers do not see it.</p>

  <h2>What becomes public</h2>
  <p>A published verdict shows your question and the checked link, without tracking parameters. Please put no personal data in them. Your description and screenshots are not published.</p>

  <h2>What stays on your phone</h2>
  <p>Drafts, the list of your sent reports, your settings and saved verdicts are stored on your phone. A draft can hold the e-mail address that you typed. On an iPhone, a backup can include the screenshots in your drafts.</p>

  <h2>Searches and network addresses</h2>
  <p>When you search, or fill in a report, the app sends the text and the link to our server to look for an existing verdict. These requests are neither stored nor logged. Your IP address is used only to limit abuse, and Lakmus does not log it.</p>

  <h2>Service providers</h2>
  <p>Our hosting and mail providers process data on our behalf. If the app crashes, it may send a technical report to Sentry, without your e-mail address or screenshots.</p>

  <h2>This website</h2>
  <p>These pages set no cookies, run no scripts and load nothing from other sites.</p>

  <h2>Your rights</h2>
  <p>You can ask to see, correct or delete a report. We cannot find it by your name or address, so quote its reference code, which is in the app under My reports. You can also complain to your data protection authority.</p>
  {{- with .ContactEmail}}
  <p>Write to <a href="mailto:{{.}}">{{.}}</a>.</p>
  {{- end}}
</article>
{{- end}}
