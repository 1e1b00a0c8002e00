package notification

import "lakmus/server/internal/locale"

// countedText is a message whose grammar depends on whether the mail answers one report or several.
type countedText struct {
	one, several locale.Text
}

func (c countedText) selectForm(count int) locale.Text {
	if count == 1 {
		return c.one
	}
	return c.several
}

var (
	verifiedHeading = countedText{
		one:     locale.Text{English: "We have checked your report", Polish: "Sprawdziliśmy Twoje zgłoszenie"},
		several: locale.Text{English: "We have checked your reports", Polish: "Sprawdziliśmy Twoje zgłoszenia"},
	}
	rejectedHeading = countedText{
		one:     locale.Text{English: "We will not check your report", Polish: "Nie sprawdzimy Twojego zgłoszenia"},
		several: locale.Text{English: "We will not check your reports", Polish: "Nie sprawdzimy Twoich zgłoszeń"},
	}
	refCodesLabel = countedText{
		one:     locale.Text{English: "Reference code", Polish: "Kod zgłoszenia"},
		several: locale.Text{English: "Reference codes", Polish: "Kody zgłoszeń"},
	}

	verifiedIntroduction = locale.Text{
		English: "Thank you for asking. Here is the verdict.",
		Polish:  "Dziękujemy za pytanie. Oto werdykt.",
	}
	retractedIntroduction = locale.Text{
		English: "Thank you for asking. We published a verdict, but have since retracted it.",
		Polish:  "Dziękujemy za pytanie. Opublikowaliśmy werdykt, ale później go wycofaliśmy.",
	}
	rejectedIntroduction = locale.Text{
		English: "Thank you for asking. Our team has read what you sent and will not publish a verdict this time.",
		Polish:  "Dziękujemy za pytanie. Nasz zespół się z nim zapoznał, ale tym razem nie opublikuje werdyktu.",
	}
	claimLabel     = locale.Text{English: "The claim", Polish: "Twierdzenie"}
	reasonLabel    = locale.Text{English: "Reason", Polish: "Powód"}
	publisherLabel = locale.Text{English: "Checked by", Polish: "Autor weryfikacji"}
	verdictAction  = locale.Text{English: "Read the full report", Polish: "Przeczytaj pełny raport"}
	retractedLink  = locale.Text{English: "See the details", Polish: "Zobacz szczegóły"}
	privacyNote    = locale.Text{
		English: "This address was given with a report in the Lakmus app. We kept it only to send this message, " +
			"and are now deleting it. If the report was not yours, you can ignore this message.",
		Polish: "Ten adres podano przy zgłoszeniu w aplikacji Lakmus. Przechowywaliśmy go tylko po to, by wysłać tę wiadomość, " +
			"i teraz go usuwamy. Jeśli to nie Twoje zgłoszenie, zignoruj tę wiadomość.",
	}
)
