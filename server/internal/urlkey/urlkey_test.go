package urlkey_test

import (
	"regexp"
	"testing"

	"lakmus/server/internal/model"
	"lakmus/server/internal/urlkey"
)

// publications lists the link forms of each publication. No two entries are the same publication.
var publications = map[string][]string{
	"page with a query": {
		"https://news.example/a?id=7",
		"http://www.News.example/a?id=7&utm_source=x&fbclid=abc#top",
		" HTTPS://m.news.example.:443/a/?gclid=1&id=7&ref=facebook ",
		"https://news.example/a;jsessionid=0A?id=7#:~:text=quoted",
		"https://news.example/a?id=7&amp;utm_medium=social#utm_source=rss",
	},
	"page with another id":              {"https://news.example/a?id=8"},
	"page with two parameters":          {"https://news.example/a?id=7&page=2", "https://news.example/a/?page=2&id=7"},
	"page with a semicolon pair":        {"https://news.example/a?id=7;page=3"},
	"page with an invalid escape":       {"https://news.example/a?id=7%"},
	"page with an id named ref":         {"https://news.example/a?ref=1041"},
	"page with ids named like trackers": {"https://news.example/a?pk_id=1&ocid=ocds-1"},
	"page without a query":              {"https://news.example/a", "https://news.example/a/index.html"},
	"page with an uppercase path":       {"https://news.example/A"},
	"page on another port":              {"https://news.example:8443/a"},
	"page on a subdomain":               {"https://sport.news.example/a"},
	"page with a nested path":           {"https://news.example/a/b"},
	"page with an escaped slash":        {"https://news.example/a%2Fb"},
	"wrapped page": {
		"https://news.example/story",
		"https://l.facebook.com/l.php?u=https%3A%2F%2Fnews.example%2Fstory%3Ffbclid%3D1&h=AT0",
		"https://l.instagram.com/?u=https%3A%2F%2Fnews.example%2Fstory&e=AT0",
		"https://www.google.pl/url?sa=t&q=&url=https://news.example/story&usg=A",
		"https://www.google.com/url?q=https://www.google.com/amp/s/news.example/story/amp",
		"https://www.youtube.com/redirect?event=video_description&q=https%3A%2F%2Fnews.example%2Fstory",
		"https://eur01.safelinks.protection.outlook.com/?url=https%3A%2F%2Fnews.example%2Fstory&data=05",
		"https://news-example.cdn.ampproject.org/v/s/news.example/story?amp_js_v=0.1&usqp=mq",
		"https://amp.news.example/amp/story?amp=1",
	},
	"international page": {
		"https://żółw.example/łódź", "https://xn--w-uga1v8h.example/%C5%82%C3%B3d%C5%BA", "https://ŻÓŁW.example/ło\u0301dź",
	},
	"blog named m":           {"https://m.blogspot.com/2024/a.html", "https://m.blogspot.com/2024/a.html?m=1"},
	"blog named amp":         {"https://amp.blogspot.com/2024/a.html"},
	"root with a query":      {"https://blog.example/?s=vaccines"},
	"root with other query":  {"https://blog.example/?s=climate"},
	"client-side route":      {"https://app.example/#/post/1", "https://app.example/#/post/1/?utm_source=x"},
	"another route":          {"https://app.example/#/post/2"},
	"forum thread":           {"https://forum.example/t/5", "https://forum.example/t/5#comments"},
	"post in a forum thread": {"https://forum.example/t/5#post-12"},
	"YouTube video": {
		"https://www.youtube.com/watch?v=AbCdEfGhIjK",
		"https://youtu.be/AbCdEfGhIjK?si=xyz&t=40",
		"https://m.youtube.com/watch?list=PL1&v=AbCdEfGhIjK&index=2",
		"https://youtube.com/shorts/AbCdEfGhIjK?feature=share",
		"https://www.youtube.com/live/AbCdEfGhIjK",
		"https://www.youtube-nocookie.com/embed/AbCdEfGhIjK",
	},
	"YouTube id in lowercase": {"https://www.youtube.com/watch?v=abcdefghijk"},
	"YouTube comment":         {"https://www.youtube.com/watch?v=AbCdEfGhIjK&lc=Ugx1"},
	"YouTube playlist":        {"https://www.youtube.com/playlist?list=PL1", "https://www.youtube.com/embed/videoseries?list=PL1"},
	"X post": {
		"https://x.com/someone/status/11",
		"https://mobile.twitter.com/Renamed/status/11/photo/1?s=20&t=abc",
		"https://twitter.com/i/web/status/11",
	},
	"Facebook post": {
		"https://www.facebook.com/story.php?story_fbid=11&id=22",
		"https://m.facebook.com/permalink.php?id=22&story_fbid=11&mibextid=q",
		"https://pl-pl.facebook.com/page/posts/11?__cft__[0]=AZ",
		"https://www.facebook.com/22/posts/some-title/11/",
	},
	"Facebook comment": {"https://www.facebook.com/page/posts/11?comment_id=5"},
	"Facebook photo": {
		"https://www.facebook.com/photo.php?fbid=1",
		"https://www.facebook.com/photo/?fbid=1&set=a.9",
		"https://www.facebook.com/page/photos/a.9/1/?type=3",
	},
	"Facebook photo of the same album": {"https://www.facebook.com/page/photos/a.9/2/"},
	"Facebook video": {
		"https://www.facebook.com/watch/?v=33", "https://www.facebook.com/page/videos/title/33/", "https://fb.com/reel/33",
	},
	"Facebook group post": {
		"https://www.facebook.com/groups/5/posts/44/",
		"https://www.facebook.com/groups/name/permalink/44",
		"https://www.facebook.com/groups/5/?multi_permalinks=44",
	},
	"Facebook share link": {"https://www.facebook.com/share/p/1AbC/", "https://m.facebook.com/share/p/1AbC?mibextid=w"},
	"Facebook newsroom":   {"https://about.facebook.com/news/story"},
	"Instagram post": {
		"https://www.instagram.com/p/Cabc123/",
		"https://instagram.com/reel/Cabc123?igsh=MWZ",
		"https://www.instagram.com/someone/p/Cabc123/?img_index=2",
	},
	"Instagram share link": {"https://www.instagram.com/share/p/Cabc123/"},
	"Threads post":         {"https://www.threads.net/@a/post/Cabc123?xmt=1", "https://threads.com/t/Cabc123"},
	"TikTok video":         {"https://www.tiktok.com/@a/video/11?_r=1&lang=pl", "https://m.tiktok.com/v/11.html"},
	"TikTok share link":    {"https://vm.tiktok.com/ZMabc/", "https://www.tiktok.com/t/ZMabc/"},
	"Telegram message":     {"https://t.me/Channel/11?single", "https://telegram.me/s/channel/11"},
	"Telegram other chat":  {"https://t.me/other/11"},
	"Reddit post":          {"https://www.reddit.com/r/a/comments/1ab/title/", "https://old.reddit.com/comments/1ab", "https://redd.it/1ab"},
	"Reddit comment":       {"https://www.reddit.com/r/a/comments/1ab/title/k9/", "https://www.reddit.com/r/a/comments/1ab/comment/k9"},
	"LinkedIn post": {
		"https://pl.linkedin.com/posts/someone_title-activity-11-Ab_c?rcm=1",
		"https://www.linkedin.com/feed/update/urn%3Ali%3Aactivity%3A11/",
	},
	"Bluesky post":          {"https://bsky.app/profile/a.example/post/3kab"},
	"VK post":               {"https://vk.com/wall-1_2", "https://m.vk.com/club1?w=wall-1_2"},
	"Wikipedia":             {"https://pl.wikipedia.org/wiki/Lakmus", "https://pl.m.wikipedia.org/wiki/Lakmus?wprov=sfla1#Historia"},
	"Wykop entry":           {"https://wykop.pl/wpis/11/title", "https://www.wykop.pl/wpis/11/"},
	"Wykop link":            {"https://wykop.pl/link/11/title"},
	"Wykop comment":         {"https://wykop.pl/link/11/title/komentarz/5/text"},
	"Onet subsection":       {"https://wiadomosci.onet.pl/wybory-do-sejmu/sondaze"},
	"Onet other subsection": {"https://wiadomosci.onet.pl/wybory-do-senatu/sondaze"},
	"Onet article": {
		"https://wiadomosci.onet.pl/kraj/nowy-podatek-od-deszczu/x4k2b9e?srcc=ust&utm_v=2",
		"https://www.onet.pl/informacje/onetwiadomosci/zmieniony-tytul-tekstu/x4k2b9e,79cfc278",
		"https://wiadomosci.onet.pl/kraj/nowy-podatek-od-deszczu/x4k2b9e.amp",
	},
	"Onet article with the same slug": {"https://wiadomosci.onet.pl/kraj/nowy-podatek-od-deszczu/x4k2b9f"},
	"WP article": {
		"https://wiadomosci.wp.pl/tytul-7012345678901234a?src01=f1e45", "https://wiadomosci.wp.pl/nowy-7012345678901234a?amp=1",
	},
	"Interia article": {
		"https://wydarzenia.interia.pl/kraj/news-tytul,nId,7123456#iwa_source=worthsee",
		"https://wydarzenia.interia.pl/polska/news-nowy,nId,7123456",
	},
	"RMF24 article with the same number": {"https://www.rmf24.pl/fakty/news-tytul,nId,7123456"},
	"Gazeta article": {
		"https://wiadomosci.gazeta.pl/wiadomosci/7,114883,30123456,tytul.html#s=BoxOpMT",
		"https://wiadomosci.gazeta.pl/wiadomosci/7,114884,30123456,nowy.amp",
	},
	"TVN24 article":             {"https://tvn24.pl/polska/tytul-st7123456", "https://tvn24.pl/biznes/nowy-st7123456"},
	"TVN24 slug with an amount": {"https://tvn24.pl/polska/kara-1000000"},
	"TVN24 slug, same amount":   {"https://tvn24.pl/polska/nagroda-1000000"},
}

var keyFormat = regexp.MustCompile(`^[0-9a-f]{32}$`)

func TestDeriveGivesOneKeyToAllFormsOfAPublication(t *testing.T) {
	for name, forms := range publications {
		t.Run(name, func(t *testing.T) {
			expected := urlkey.Derive(forms[0])
			if !keyFormat.MatchString(expected) {
				t.Fatalf("Derive(%q) = %q, expected a key", forms[0], expected)
			}
			for _, form := range forms[1:] {
				if actual := urlkey.Derive(form); actual != expected {
					t.Errorf("Derive(%q) = %q, expected %q", form, actual, expected)
				}
			}
		})
	}
}

func TestDeriveKeepsPublicationsApart(t *testing.T) {
	nameByKey := map[string]string{}
	for name, forms := range publications {
		key := urlkey.Derive(forms[0])
		if otherName, exists := nameByKey[key]; exists {
			t.Errorf("%q and %q have the same key", name, otherName)
		}
		nameByKey[key] = name
	}
}

func TestDeriveGivesNoKeyWithoutAPublication(t *testing.T) {
	for _, rawURL := range []string{
		"", "vaccines cause autism", "news.example/a", "ftp://news.example/a", "javascript:alert(1)", "https:///a",
		"https://news.example", "https://news.example/?utm_source=x", "https://news.example/index.php#top",
		"https://news.example/pl/", "https://news.example/?lang=en", "https://news.example/feed/",
		"https://news.example/login?next=/a", "https://news.example/author/someone", "https://social.example/@someone",
		"https://app.example/#/", "https://app.example/#/login",
		"https://www.facebook.com/", "https://www.facebook.com/login/", "https://www.facebook.com/profile.php?id=1",
		"https://www.facebook.com/groups/5", "https://www.facebook.com/watch/", "https://www.facebook.com/page/photos",
		"https://www.facebook.com/photo.php", "https://l.facebook.com/l.php?u=https%3A%2F%2Fnews.example%2F",
		"https://x.com/home", "https://x.com/someone", "https://x.com/search?q=a", "https://x.com/i/flow/login",
		"https://www.instagram.com/someone/", "https://www.instagram.com/someone/reels/",
		"https://www.youtube.com/@someone/videos", "https://www.youtube.com/watch", "https://www.youtube.com/shorts",
		"https://www.tiktok.com/@someone", "https://www.tiktok.com/foryou", "https://t.me/channel", "https://t.me/s/channel",
		"https://www.reddit.com/r/a/", "https://www.linkedin.com/in/someone", "https://bsky.app/profile/a.example",
		"https://www.google.com/search?q=a", "https://accounts.google.com/v3/signin",
		"https://wiadomosci.onet.pl/kraj", "https://www.wp.pl/?src01=1",
	} {
		if actual := urlkey.Derive(rawURL); actual != "" {
			t.Errorf("Derive(%q) = %q, expected no key", rawURL, actual)
		}
	}
}

// A failure here means that keys in existing databases no longer match.
func TestDeriveKeepsStoredKeysValid(t *testing.T) {
	for rawURL, expected := range map[string]string{
		"https://news.example/a?id=7":  "fed228de621be0398856617ec4f715ee",
		"https://youtu.be/AbCdEfGhIjK": "c0b398c2ae1029c4612e70b9b940680f",
	} {
		if actual := urlkey.Derive(rawURL); actual != expected {
			t.Errorf("Derive(%q) = %q, expected %q", rawURL, actual, expected)
		}
	}
}

func FuzzDerive(f *testing.F) {
	for _, forms := range publications {
		for _, form := range forms {
			f.Add(form)
		}
	}
	f.Fuzz(func(t *testing.T, rawURL string) {
		if link, code := model.CleanURL(rawURL); code == "" {
			if _, actual := model.CleanURL(urlkey.RemoveTracking(link)); actual != "" {
				t.Fatalf("RemoveTracking(%q) is %s, expected a valid link", link, actual)
			}
		}
		expected := urlkey.Derive(rawURL)
		if expected == "" {
			return
		}
		if !keyFormat.MatchString(expected) {
			t.Fatalf("Derive(%q) = %q, expected 32 hexadecimal digits", rawURL, expected)
		}
		publicURL := urlkey.RemoveTracking(rawURL)
		if actual := urlkey.Derive(publicURL); actual != expected {
			t.Fatalf("RemoveTracking(%q) = %q has key %q, expected %q", rawURL, publicURL, actual, expected)
		}
	})
}
