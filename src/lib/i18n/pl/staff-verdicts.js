export const staffVerdicts = {
  editor: {
    title: "Napisz werdykt",
    continue: "Dokończ szkic",
    claimTitlePlaceholder: "Twierdzenie w jednym zdaniu, tak jak krąży w sieci",
    categoryPlaceholder: "Wybierz z listy",
    bodyPlaceholder: "Co udało się ustalić i jak? Każdy akapit zacznij od nowej linii.",
    publicSection: "Ze zgłoszenia",
    publicSectionHint:
      "Czytelnicy zobaczą oba pola. Zmień je lub wyczyść, jeśli zawierają dane osobowe albo prywatny link.",
    preview: "Zobacz jako czytelnik",
    previewTitle: "Podgląd",
    draftSaved: "Szkic zapisany",
    copy: "Kopiuj tekst",
    copied: "Tekst skopiowany",
    lockedClosed: "To zgłoszenie jest już zamknięte",
    lockedMessage:
      "Twojego tekstu nie da się wysłać, ale zostanie w telefonie, dopóki go nie porzucisz.",
    storageFailed:
      "Nie udało się zapisać tekstu w telefonie. Zwolnij miejsce i nie zamykaj aplikacji, dopóki tekst nie zostanie wysłany.",
    status: {
      saving: "Zapisywanie…",
      saved: "Zapisano {{time}}",
      onPhone: "W telefonie",
      notSaved: "Nie zapisano",
      conflict: "Konflikt",
    },
  },
  sources: {
    minimum: "Co najmniej jedno",
    add: "Dodaj źródło",
    editTitle: "Źródło",
    titleHint: "Bez tytułu czytelnicy zobaczą nazwę strony.",
    remove: "Usuń źródło: {{title}}",
  },
  publish: {
    action: "Opublikuj",
    title: "Opublikować werdykt?",
    message_one:
      "Każdy będzie mógł go przeczytać. Odpowiada na {{count}} zgłoszenie, a osoba zgłaszająca dostanie link e-mailem.",
    message_few:
      "Każdy będzie mógł go przeczytać. Odpowiada na {{count}} zgłoszenia, a zgłaszający dostaną link e-mailem.",
    message_many:
      "Każdy będzie mógł go przeczytać. Odpowiada na {{count}} zgłoszeń, a zgłaszający dostaną link e-mailem.",
    message_other:
      "Każdy będzie mógł go przeczytać. Odpowiada na {{count}} zgłoszenia, a zgłaszający dostaną link e-mailem.",
    confirm_one: "Opublikuj teraz",
    confirm_few: "Opublikuj dla {{count}} zgłoszeń",
    confirm_many: "Opublikuj dla {{count}} zgłoszeń",
    confirm_other: "Opublikuj dla {{count}} zgłoszenia",
    cancel: "Wróć do edycji",
    notShown: "Nie publikujemy",
    privacyReminder: "Sprawdź, czy pytanie i link nie zawierają danych osobowych.",
  },
  conflict: {
    title: "Zapisano nowszą wersję",
    message:
      "Ten werdykt został zmieniony przez inną osobę lub na innym urządzeniu. Twój tekst jest bezpieczny, ale nie wyślemy go, dopóki nie wybierzesz wersji.",
    compare: "Porównaj wersje",
    instruction: "Te części się różnią. Wybrana wersja zastąpi drugą.",
    savedVersion: "Nowsza wersja",
    ownVersion: "Twój tekst",
    emptyValue: "(puste)",
    keepOwn: "Zachowaj mój tekst",
    useSaved: "Użyj nowszej wersji",
  },
  published: {
    title: "Opublikowane werdykty",
    detailTitle: "Opublikowany werdykt",
    readOnly: "Ten werdykt może poprawić tylko jego autor lub redaktor.",
    versions: "Wersje",
    version: "Wersja {{number}}",
    currentVersion: "Wersja {{number}} (aktualna)",
    firstVersion: "Pierwsza publikacja",
    changedFields: "Zmiany: {{fields}}",
    noteOnly: "Dodano tylko notę",
  },
  correction: {
    action: "Popraw",
    title: "Popraw werdykt",
    notes: "Noty o korektach",
    noteSection: "Co się zmieniło",
    notePlaceholder: "Co poprawiono i dlaczego?",
    noteHint: "Czytelnicy zobaczą ją z dzisiejszą datą.",
    confirmTitle: "Opublikować korektę?",
    confirmMessage:
      "Czytelnicy od razu zobaczą nową wersję i Twoją notę. Zespół zachowa poprzednią wersję.",
    confirm: "Opublikuj korektę",
    published: "Korekta opublikowana",
    unpublished: "Masz w tym telefonie nieopublikowaną korektę.",
    lockedRetracted: "Ten werdykt został wycofany",
  },
  retraction: {
    action: "Wycofaj",
    badge: "Wycofany",
    title: "Wycofać ten werdykt?",
    message:
      "Zniknie z list i wyszukiwarki, a pod jego linkiem zostaną tylko twierdzenie i podany powód. Tego nie da się cofnąć.",
    placeholder: "Wyjaśnij czytelnikom, dlaczego go wycofujesz.",
    confirm: "Wycofaj werdykt",
    notice: "Wycofano {{date}}",
  },
};
