{{define "main"}}
<article class="document prose">
  <h1 class="page-title">Prywatność</h1>
  <p class="lead">Werdykty czytasz, a zgłoszenia wysyłasz bez zakładania konta. Lakmus nie wyświetla reklam i Cię nie śledzi.</p>

  <section class="card">
    <h2>Twój adres e-mail</h2>
    <p>Używamy go tylko po to, by wysłać Ci wynik zgłoszenia. Przechowujemy go w postaci zaszyfrowanej, osobno od zgłoszenia, a osoby weryfikujące nigdy go nie widzą. Usuwamy go zaraz po wysłaniu wyniku, najpóźniej po 60 dniach.</p>
  </section>

  <h2>Co zawiera zgłoszenie</h2>
  <p>Przechowujemy przesłany link, pytanie, opis i zrzuty ekranu wraz z zaznaczeniami oraz język aplikacji. Osoby weryfikujące korzystają z nich w swojej pracy. Ze zrzutów usuwamy lokalizację i inne metadane. Zrzut, który został przesłany, ale nie trafił do zgłoszenia, usuwamy po 24 godzinach.</p>
  <p>Zgłoszenie zawiera też losowy identyfikator, który aplikacja tworzy na Twoim telefonie. Służy on do pilnowania dziennego limitu zgłoszeń, a osoby weryfikujące go nie widzą.</p>

  <h2>Co staje się publiczne</h2>
  <p>Opublikowany werdykt pokazuje Twoje pytanie i sprawdzany link, bez parametrów śledzących. Nie umieszczaj w nich danych osobowych. Opisu ani zrzutów ekranu nie publikujemy.</p>

  <h2>Co zostaje na Twoim telefonie</h2>
  <p>Szkice, lista wysłanych zgłoszeń, ustawienia i zapisane werdykty są przechowywane na telefonie. Szkic może zawierać wpisany adres e-mail. Na iPhonie kopia zapasowa może obejmować zrzuty ekranu ze szkiców.</p>

  <h2>Wyszukiwanie i adresy sieciowe</h2>
  <p>Gdy czegoś szukasz lub wypełniasz zgłoszenie, aplikacja wysyła tekst i link na nasz serwer, by znaleźć gotowy werdykt. Tych zapytań nie zapisujemy ani w bazie, ani w logach. Adres IP służy wyłącznie do ograniczania nadużyć i Lakmus nie zapisuje go w logach.</p>

  <h2>Dostawcy usług</h2>
  <p>Dostawcy hostingu i poczty przetwarzają dane na nasze zlecenie. W razie awarii aplikacja może wysłać raport techniczny do usługi Sentry, bez adresu e-mail i zrzutów ekranu.</p>

  <h2>Ta strona</h2>
  <p>Nie używamy plików cookie ani skryptów i nie wczytujemy niczego z innych witryn.</p>

  <h2>Twoje prawa</h2>
  <p>Możesz poprosić o wgląd w zgłoszenie, jego poprawienie lub usunięcie. Nie znajdziemy go po nazwisku ani adresie, więc podaj jego kod, widoczny w aplikacji w sekcji Moje zgłoszenia. Możesz też złożyć skargę do organu ochrony danych osobowych.</p>
  {{- with .ContactEmail}}
  <p>Napisz na adres <a href="mailto:{{.}}">{{.}}</a>.</p>
  {{- end}}
</article>
{{- end}}
