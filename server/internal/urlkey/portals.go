package urlkey

import (
	"regexp"
	"strings"
)

// portals are Polish news sites whose article id survives a change of headline or section.
var portals = []site{
	{
		hosts: compileDomains("onet.pl", "fakt.pl", "newsweek.pl", "businessinsider.com.pl", "medonet.pl", "forbes.pl", "plejada.pl"),
		// The id has no a, i, o or u, which tells it from the name of a subsection.
		forms:         []linkForm{newPathForm("onet", `.*/[^/]+-[^/]+-[^/]+/([0-9b-hj-np-tv-z]{7})(?:,[0-9a-f]{8})?(?:\.amp)?`)},
		trackingNames: []string{"srcc", "pid", "sid"},
	},
	{
		hosts:         compileDomains("wp.pl", "o2.pl", "money.pl", "pudelek.pl", "abczdrowie.pl", "dobreprogramy.pl"),
		forms:         []linkForm{newPathForm("wp", `.*[-,/](\d{16}[agv])(?:\.html)?`)},
		trackingNames: []string{"src01", "src02", "nil", "ticaid"},
	},
	{
		hosts:         compileDomains("interia.pl"),
		forms:         []linkForm{newPathForm("interia", `.*,nId,(\d+)`)},
		trackingNames: []string{"parametr", "iwa_source", "iwa_item", "iwa_img", "iwa_hash", "iwa_block"},
	},
	{
		hosts: compileDomains("rmf24.pl"),
		forms: []linkForm{newPathForm("rmf24", `.*,nId,(\d+)`)},
	},
	{
		hosts:         compileDomains("gazeta.pl", "wyborcza.pl", "wyborcza.biz", "tokfm.pl", "sport.pl", "plotek.pl"),
		forms:         []linkForm{newPathForm("agora", `.*/[17],\d+,(\d{6,}),[^/]*\.(?:html|amp)`)},
		trackingNames: []string{"s", "e", "do_w", "do_v", "do_st", "do_sid", "do_a", "disableredirects"},
	},
	{
		hosts: compileDomains("tvn24.pl"),
		// Only a long number is an id: a slug can end with a year or an amount.
		forms: []linkForm{newPathForm("tvn24", `.*-(?:st|ra|ls)(\d{7,})(?:/amp)?`)},
	},
	{
		hosts: compileDomains("tvp.info"),
		forms: []linkForm{newPathForm("tvp", `/(\d{6,})/[^/]+`)},
	},
	{
		hosts: compileDomains("rp.pl"),
		forms: []linkForm{newPathForm("rp", `.*/art(\d+)-[^/]+`)},
	},
	{
		hosts: compileDomains("se.pl"),
		forms: []linkForm{newPathForm("se", `.*-aa-(\w{4}-\w{4}-\w{4})\.html`)},
	},
	{
		hosts: compileDomains("dziennik.pl", "gazetaprawna.pl", "forsal.pl"),
		forms: []linkForm{newPathForm("infor", `.*/artykuly/(\d{6,}),[^/]+`)},
	},
	{
		hosts: compileDomains("wprost.pl"),
		forms: []linkForm{newPathForm("wprost", `.*/(\d{6,})/[^/]+\.html`)},
	},
	{
		hosts: compileDomains("dorzeczy.pl"),
		forms: []linkForm{newPathForm("dorzeczy", `.*/(\d{5,})/[^/]+\.html`)},
	},
	{
		hosts: compileDomains("wpolityce.pl"),
		forms: []linkForm{newPathForm("wpolityce", `/[^/]+/(\d{5,})-[^/]+`)},
	},
	{
		hosts: compileDomains("natemat.pl"),
		forms: []linkForm{newPathForm("natemat", `(?:/amp)?/(\d{5,}),[^/]+`)},
	},
}

// compileDomains compiles a pattern that matches any of domains and their subdomains.
func compileDomains(domains ...string) *regexp.Regexp {
	return compileAlternatives(`(?:.+\.)?(?:` + strings.ReplaceAll(strings.Join(domains, "|"), ".", `\.`) + `)`)
}
