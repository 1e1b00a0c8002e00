package search

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// Words and endings in this file are written as tokenize returns them. English and Polish share
// each list, so no text needs language detection.

const (
	minStemLength = 3
	maxStemLength = 5
)

const englishStopWords = `a about after again all also am an and any are as at be because been before
being but by can could d did didn do does doesn doing don for from get got had has have he her here him
his how i if in into is isn it its just like ll m me more my no not now of off on only or other our out
over re really s she should so some such t than that the their them then there these they this those to
too up us ve very was we were what when where which while who why will with would you your`

const polishStopWords = `aby albo ale ani az bardzo beda bedzie bez bo by byc byl byla byli bylo byly
chyba ci cie co cos czy czyli dla dlaczego do gdy gdzie go i ich im iz ja jak jaki jakie jako je jednak
jego jej jesli jest jestem jeszcze jezeli juz kiedy kto ktora ktore ktorego ktorej ktory ktorych ktorym
ktorzy lub ma maja mam mamy mi mnie moze mozna mu my na nad nam nas nawet nic nich nie nim niz no o od
on ona one oni ono oraz pan pani po pod przed przez przy sa sie sobie ta tak taka taki takie takze tam
te tego tej temu ten teraz tez to tu ty tych tylko tym u w was we wiec wlasnie wy z za ze zeby`

var stopWords = newSet(strings.Fields(englishStopWords + " " + polishStopWords))

// stemEndings are ordered longest first.
var stemEndings = strings.Fields("ami ach ego emu ych ymi ich imi owi ing ies ow om em ej ym im ie ia iu ed es a e i o u y s")

// stemWord removes one ending and keeps at most maxStemLength characters. Unrelated words can share
// a stem, so stems are for ranking only.
func stemWord(word string) string {
	for _, ending := range stemEndings {
		if stem, ok := cutEnding(word, ending); ok {
			word = stem
			break
		}
	}
	if runes := []rune(word); len(runes) > maxStemLength {
		return string(runes[:maxStemLength])
	}
	return word
}

// paradigms are sets of endings that replace each other when a word is inflected. "-" is the empty
// ending.
var paradigms = parseParadigms(
	// Polish nouns and adjectives.
	"- a e i o u y em om ow ami ach owi owie ie ia iu ii iem iach iami iom iego iej ego emu ej ych ich ym im ymi imi",
	"- a y u owy owa owe owej owego owych owym",
	// Polish stems that alternate: podatek, podatki; Polska, Polsce; rząd, rządzie.
	"k ek ka ke ki ko ku kiem kow kom kami kach ce cy",
	"ec iec ca cu cy ce cem cow com cami cach",
	"t ta te to tu ty tem tow cie ci",
	"d da de do du dy dem dow dzie",
	"r ra re ro ru ry rem row rze rzy",
	"g ga ge gi gu dze",
	"el iel la lu lem le li",
	"en ien na ny nia niu nie ni",
	// Polish verbs and their nouns.
	"ac a aja al ala alo ali aly any ana ane ano anie ania",
	"owac uje uja owal owala owalo owali owaly owany owana owane owano owanie owania",
	"ic i ia il ila ilo ili ily iony iona ione iono ienie ienia ien",
	"yc y a yl yla ylo yli yly ony ona one ono enie enia en",
	// English.
	"- s es ed ing",
	"e es ed ing ion ions",
	"e es ate ated ation ations",
	"y ies ied",
	"n ns ned ning", "p ps ped ping", "t ts ted ting",
)

func parseParadigms(lines ...string) [][]string {
	parsed := make([][]string, len(lines))
	for i, line := range lines {
		parsed[i] = strings.Split(strings.ReplaceAll(line, "-", ""), " ")
	}
	return parsed
}

// generateInflections returns every form that word could have, itself included. Most are not real
// words: the caller looks them up in the index. A word with a digit has no other form.
func generateInflections(word string) []string {
	forms := []string{word}
	if strings.ContainsFunc(word, unicode.IsDigit) {
		return forms
	}
	for _, endings := range paradigms {
		for _, ending := range endings {
			stem, ok := cutEnding(word, ending)
			if !ok {
				continue
			}
			for _, replacement := range endings {
				forms = append(forms, stem+replacement)
			}
		}
	}
	return forms
}

func cutEnding(word, ending string) (stem string, ok bool) {
	stem, ok = strings.CutSuffix(word, ending)
	return stem, ok && utf8.RuneCountInString(stem) >= minStemLength
}

func newSet[Member comparable](members []Member) map[Member]bool {
	set := make(map[Member]bool, len(members))
	for _, member := range members {
		set[member] = true
	}
	return set
}
