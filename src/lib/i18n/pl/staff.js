import { staffAccounts } from "./staff-accounts";
import { staffReview } from "./staff-review";
import { staffVerdicts } from "./staff-verdicts";

export const staff = {
  ...staffAccounts,
  ...staffReview,
  ...staffVerdicts,
  fields: {
    email: "E-mail",
    password: "Hasło",
    currentPassword: "Obecne hasło",
    newPassword: "Nowe hasło",
    displayName: "Imię i nazwisko",
    role: "Rola",
    reason: "Powód",
    claimTitle: "Sprawdzane twierdzenie",
    value: "Werdykt",
    categoryId: "Kategoria",
    body: "Raport",
    sources: "Źródła",
    sourceUrl: "Link do źródła",
    sourceTitle: "Tytuł źródła",
    question: "Publiczne pytanie",
    checkedUrl: "Publiczny link",
    correctionNote: "Nota o korekcie",
  },
  fieldErrors: {
    any: {
      required: "Wypełnij to pole",
      too_short: "Wpisz co najmniej {{min}} znaków",
      too_long: "Zmieść się w {{max}} znakach",
      invalid_url: "Wpisz pełny link, np. https://example.com/artykul",
      invalid_email: "Wpisz adres w postaci nazwa@example.com",
      invalid_characters: "Usuń ukryte znaki albo wpisz tekst od nowa",
      invalid_value: "Sprawdź to pole",
    },
    email: {
      required: "Wpisz adres e-mail",
      email_taken: "Ktoś z zespołu używa już tego adresu",
    },
    password: { required: "Wpisz hasło" },
    currentPassword: {
      required: "Wpisz obecne hasło",
      incorrect_password: "To nie jest Twoje obecne hasło",
    },
    newPassword: { required: "Wpisz hasło", too_long: "To hasło jest za długie" },
    displayName: { required: "Wpisz imię i nazwisko" },
    reason: { required: "Podaj powód" },
    claimTitle: { required: "Wpisz sprawdzane twierdzenie" },
    value: { required: "Wybierz werdykt" },
    categoryId: { required: "Wybierz kategorię" },
    body: { required: "Opisz swoje ustalenia" },
    sources: {
      required: "Dodaj co najmniej jedno źródło",
      too_many: "Zostaw najwyżej {{max}} źródeł",
    },
    sourceUrl: { required: "Wpisz link do źródła" },
    correctionNote: { required: "Napisz czytelnikom, co się zmieniło" },
  },
  errors: { already_assigned: "To zgłoszenie sprawdza już {{name}}." },
  refusals: {
    not_found: {
      title: "Nie znaleziono",
      message: "Ten link nie prowadzi do żadnego zgłoszenia ani werdyktu.",
    },
    forbidden: {
      title: "Tylko dla redaktorów",
      message: "Jeśli potrzebujesz dostępu, poproś redaktora.",
    },
  },
  connection: {
    live: "Na żywo",
    connecting: "Łączenie",
    offline: "Offline – dane mogą być nieaktualne",
    refreshFailed: "Nie udało się odświeżyć – dane mogą być nieaktualne",
  },
  discard: {
    title: "Porzucić wpisany tekst?",
    message: "Wpisany tekst nie został wysłany i przepadnie.",
    confirm: "Porzuć",
    cancel: "Zachowaj",
  },
};
