export const settings = {
  title: "Ustawienia",
  activity: "Twoja aktywność",
  preferences: "Preferencje",
  information: "Informacje",
  system: "Systemowy",
  language: "Język",
  appearance: "Wygląd",
  light: "Jasny",
  dark: "Ciemny",
  version: "Lakmus {{version}}",
  staffSignIn: "Logowanie dla zespołu",
  staff: {
    section: "Weryfikacja",
    queue: "Kolejka zgłoszeń",
    subtitle: "Zgłoszenia czekające na werdykt",
  },
  about: {
    title: "O Lakmusie",
    tagline: "Papierek lakmusowy dla treści z internetu",
    description:
      "Każdy może poprosić nas o sprawdzenie wpisu, artykułu lub zdjęcia. Konto nie jest potrzebne.",
    stepsTitle: "Jak to działa",
    steps: {
      report: {
        title: "Ty zgłaszasz",
        text: "Udostępnij Lakmusowi link lub zrzut ekranu i zapytaj o to, co budzi wątpliwości.",
      },
      check: {
        title: "My sprawdzamy",
        text: "Nasi eksperci i liderzy opinii porównują twierdzenie z wiarygodnymi źródłami.",
      },
      publish: {
        title: "Wszyscy poznają odpowiedź",
        text: "Publikujemy werdykt ze źródłami i wysyłamy Ci link e-mailem.",
      },
    },
    principlesTitle: "Na co możesz liczyć",
    principles: {
      sources: {
        title: "Jawne źródła",
        text: "Każdy nasz werdykt ma listę źródeł, więc możesz sprawdzić naszą pracę.",
      },
      corrections: {
        title: "Jawne korekty",
        text: "Gdy zmieniamy werdykt, piszemy, co i kiedy się zmieniło. Gdy go wycofujemy, podajemy powód.",
      },
      credit: {
        title: "Jasne autorstwo",
        text: "Werdykt innej redakcji jest podpisany jej nazwą i prowadzi do oryginału.",
      },
    },
  },
  ratings: {
    title: "Jak oceniamy twierdzenia",
    introduction:
      "Oceniamy jedno konkretne twierdzenie, a nie jego autora ani serwis, który je opublikował.",
    details: {
      true: "Jest zgodne z faktami i nie pomija niczego istotnego.",
      mostly_true: "Liczba, data lub szczegół są nieścisłe, ale nie zmienia to sensu.",
      misleading:
        "Prawdziwe zdjęcie lub cytat dotyczy czegoś innego albo wniosek nie wynika z danych.",
      false: "Zostało zmyślone, przerobione albo obalają je dowody.",
      unverifiable:
        "Dane nie istnieją lub nie są publiczne. Nie przesądza to o prawdzie ani fałszu.",
    },
  },
  privacy: {
    title: "Twój e-mail i prywatność",
    summary: "Szyfrowany, ukryty przed zespołem, usuwany po odpowiedzi",
    introduction: "W Lakmusie nie ma kont czytelników, reklam ani śledzenia.",
    policy: "Polityka prywatności",
    emailTitle: "Twój adres e-mail",
    email: {
      encrypted: {
        title: "Zaszyfrowany i przechowywany osobno",
        text: "Nie jest częścią zgłoszenia, a osoby weryfikujące nigdy go nie widzą.",
      },
      deleted: {
        title: "Użyty raz, potem usunięty",
        text: "Usuwamy go zaraz po wysłaniu werdyktu lub powodu odrzucenia, a najpóźniej po 60 dniach.",
      },
    },
    reportTitle: "Twoje zgłoszenie",
    report: {
      published: {
        title: "Pytanie i link stają się publiczne",
        text: "Pojawiają się przy werdykcie. Opis i zrzuty ekranu widzą tylko osoby weryfikujące.",
      },
      lookup: {
        title: "Nie zapisujemy wyszukiwań",
        text: "Gdy szukasz lub piszesz zgłoszenie, porównujemy link i tekst z gotowymi werdyktami. Tych zapytań nie przechowujemy.",
      },
      device: {
        title: "Losowy identyfikator instalacji",
        text: "Wysyłamy go z każdym zgłoszeniem, aby liczyć limit 10 dziennie. Nie mówi nic o Tobie ani o Twoim urządzeniu.",
      },
    },
    phoneTitle: "W Twoim telefonie",
    phone: {
      drafts: {
        title: "Szkice zostają tu do czasu wysłania",
        text: "Dotyczy to też wpisanego w nich adresu. Na iPhonie zrzuty ekranu ze szkiców mogą trafić do kopii zapasowej.",
      },
      crashes: {
        title: "Raporty o awariach",
        text: "Po awarii aplikacja może wysłać raport techniczny, bez adresu e-mail i bez zrzutów ekranu.",
      },
    },
  },
};
