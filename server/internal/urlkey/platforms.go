package urlkey

// anySuffix matches the path segments after an id, such as a slug or "/photo/1".
const anySuffix = `(?:/.*)?`

var platforms = []site{
	{
		hosts:      compileAlternatives(`(?:(?:[a-z]{2}-[a-z]{2}|web|mbasic|touch|business|free|lm?)\.)?(?:facebook|fb)\.com`),
		isPlatform: true,
		forms: []linkForm{
			newQueryForm("facebook", `/(?:story|permalink)\.php`, "story_fbid"),
			newQueryForm("facebook", `/photo(?:\.php)?`, "fbid"),
			newQueryForm("facebook", `/(?:watch(?:/live)?|video(?:/video)?\.php)`, "v"),
			newQueryForm("facebook", `/groups/[^/]+`, "multi_permalinks"),
			newPathForm("facebook", `/groups/[^/]+/(?:posts|permalink)/(\w+)`),
			newPathForm("facebook", `/[^/]+/(?:posts|videos|photos)(?:/[^/]+)?/(\d+|pfbid\w+)`),
			newPathForm("facebook", `/reels?/(\d+)`),
			newPathForm("facebook-event", `/events/(?:[^/]+/){0,2}?(\d+)`),
			newPathForm("facebook-share", `/share/((?:[prv]/)?\w{2,})`),
			newPathForm("facebook-path", `/((?:notes|stories|marketplace/item)/.*\d.*)`),
		},
		commentParameters: []string{"comment_id", "reply_comment_id", "post_id"},
		trackingNames: []string{
			"ref", "refsrc", "refid", "rdid", "share_url", "_rdr", "_rdc", "extid", "fref", "hc_ref",
			"notif_id", "notif_t", "paipv", "eav", "wtsid", "fs", "s",
		},
	},
	{
		hosts:      compileAlternatives(`fb\.watch`),
		isPlatform: true,
		forms:      []linkForm{newPathForm("facebook-watch", `/((?:v/)?[\w-]+)`)},
	},
	{
		hosts:      compileAlternatives(`(?:l\.|dd)?instagram\.com`, `instagr\.am`),
		isPlatform: true,
		forms: []linkForm{
			newPathForm("instagram-share", `/share/((?:(?:p|reel)/)?[\w-]+)`),
			newPathForm("instagram-comment", `/p/[\w-]+/c/(\d+(?:/r/\d+)?)`),
			newPathForm("instagram", `(?:/[^/]+)?/(?:p|reels?|tv)/([\w-]+)(?:/embed(?:/captioned)?)?`),
			newPathForm("instagram-story", `/stories/[^/]+/(\d+)`),
		},
	},
	{
		hosts:         compileAlternatives(`threads\.(?:net|com)`),
		isPlatform:    true,
		forms:         []linkForm{newPathForm("threads", `/(?:@[^/]+/post|t)/([\w-]+)`+anySuffix)},
		trackingNames: []string{"xmt", "slof"},
	},
	{
		hosts:      compileAlternatives(`(?:x|twitter|fxtwitter|vxtwitter|fixupx|fixvx|xcancel)\.com`, `nitter\.net`),
		isPlatform: true,
		forms: []linkForm{
			newPathForm("x", `/(?:i/web|[^/]+)/status(?:es)?/(\d+)`+anySuffix),
			newPathForm("x-media", `/[^/]+/((?:spaces|broadcasts|article)/\w+)`),
		},
		trackingNames: []string{"s", "t", "cxt"},
	},
	{
		hosts:      compileAlternatives(`(?:music\.)?youtube\.com`, `youtube-nocookie\.com`),
		isPlatform: true,
		forms: []linkForm{
			newQueryForm("youtube", `/watch`, "v"),
			newQueryForm("youtube-playlist", `/playlist|/embed/videoseries`, "list"),
			newQueryForm("youtube-live", `/embed/live_stream`, "channel"),
			newPathForm("youtube", `/(?:shorts|live|embed|v|watch)/([\w-]+)`),
			newPathForm("youtube-post", `/post/([\w-]+)`),
			newQueryForm("youtube-post", `/.+/community`, "lb"),
			newPathForm("youtube-clip", `/clip/([\w-]+)`),
		},
		commentParameters: []string{"lc"},
		trackingNames:     []string{"si", "is", "feature", "pp", "ab_channel", "embeds_referring_euri", "source_ve_path"},
	},
	{
		hosts:             compileAlternatives(`youtu\.be`),
		isPlatform:        true,
		forms:             []linkForm{newPathForm("youtube", `/([\w-]+)`)},
		commentParameters: []string{"lc"},
		trackingNames:     []string{"si", "is", "feature"},
	},
	{
		hosts:      compileAlternatives(`tiktok\.com`),
		isPlatform: true,
		forms: []linkForm{
			newPathForm("tiktok", `/(?:@[^/]*/(?:video|photo)|v|embed(?:/v2)?|share/video|player/v1)/(\d+)(?:\.html)?`),
			newPathForm("tiktok-share", `/t/(\w+)`),
		},
		trackingNames: tiktokTrackingNames,
	},
	{
		hosts:         compileAlternatives(`v[mt]\.tiktok\.com`),
		isPlatform:    true,
		forms:         []linkForm{newPathForm("tiktok-share", `/(\w+)`)},
		trackingNames: tiktokTrackingNames,
	},
	{
		hosts:      compileAlternatives(`t\.me`, `telegram\.(?:me|dog)`),
		isPlatform: true,
		forms: []linkForm{
			// The optional number is a forum topic. Message ids are unique in the whole chat.
			newPathForm("telegram-private", `/c/(\d+)(?:/\d+)?/(\d+)`),
			newPathForm("telegram", `(?:/s)?/(\w{2,})(?:/\d+)?/(\d+)`).ignoreCase(),
			newPathForm("telegram-story", `/(\w+)/s/(\d+)`).ignoreCase(),
		},
		commentParameters: []string{"comment"},
	},
	{
		hosts:      compileAlternatives(`(?:(?:old|new|np|sh|i)\.)?reddit\.com`),
		isPlatform: true,
		forms: []linkForm{
			newPathForm("reddit-comment", `(?:/(?:r|u|user)/[^/]+)?/comments/(\w+)/[^/]+/(\w+)`),
			newPathForm("reddit", `(?:/(?:r|u|user)/[^/]+)?/(?:comments|gallery)/(\w+)(?:/[^/]+)?`),
			newPathForm("reddit-share", `/(?:r|u|user)/[^/]+/s/(\w+)`),
		},
		trackingNames: []string{"share_id", "rdt", "ref", "ref_source"},
	},
	{
		hosts:      compileAlternatives(`redd\.it`),
		isPlatform: true,
		forms:      []linkForm{newPathForm("reddit", `/(\w+)`)},
	},
	{
		hosts:      compileAlternatives(`(?:[a-z]{2}\.)?linkedin\.com`),
		isPlatform: true,
		forms: []linkForm{
			newPathForm("linkedin", `/posts/(?:[^/]*[-_])?(activity|ugcPost|share)-(\d+)(?:-[\w-]{1,4})?`),
			newPathForm("linkedin", `(?:/embed)?/feed/update/urn:li:(activity|ugcPost|share):(\d+)`),
			newPathForm("linkedin-path", `/((?:pulse|posts)/[^/]+)`),
		},
		commentParameters: []string{"commentUrn", "replyUrn"},
		trackingNames:     []string{"trk", "trackingid", "lipi", "rcm", "midtoken", "midsig", "trkemail"},
	},
	{
		hosts:      compileAlternatives(`bsky\.app`),
		isPlatform: true,
		forms:      []linkForm{newPathForm("bluesky", `/profile/([^/]+)/post/(\w+)`+anySuffix).ignoreCase()},
	},
	{
		hosts:      compileAlternatives(`truthsocial\.com`),
		isPlatform: true,
		forms:      []linkForm{newPathForm("truthsocial", `/(?:@[^/]+(?:/posts)?|users/[^/]+/statuses)/(\d+)`)},
	},
	{
		hosts:      compileAlternatives(`vk\.(?:com|ru)`, `vkvideo\.ru`),
		isPlatform: true,
		forms: []linkForm{
			// "w" and "z" open a publication on top of whichever page the path names.
			newQueryForm("vk", `.*`, "z"),
			newQueryForm("vk", `.*`, "w"),
			newPathForm("vk", `/((?:wall|video|photo|clip)-?\d+_\d+|@[^/]+-[^/]+)`),
		},
		commentParameters: []string{"reply"},
	},
	{
		hosts:         compileAlternatives(`(?:[a-z]{2}\.)?pinterest\.(?:com|[a-z]{2})`),
		isPlatform:    true,
		forms:         []linkForm{newPathForm("pinterest", `/pin/(?:[^/]*--)?([\w-]+)`+anySuffix)},
		trackingNames: []string{"sender", "invite_code", "sfo"},
	},
	{
		hosts:      compileAlternatives(`(?:player\.)?vimeo\.com`),
		isPlatform: true,
		forms: []linkForm{
			newPathForm("vimeo", `(?:/video|/channels/[^/]+|/groups/[^/]+/videos)?/(\d+)(?:/[0-9a-f]+)?`),
		},
		trackingNames: []string{"share", "fl", "fe"},
	},
	{
		hosts:      compileAlternatives(`dailymotion\.com`),
		isPlatform: true,
		forms:      []linkForm{newPathForm("dailymotion", `(?:/embed)?/video/([a-zA-Z0-9]+)(?:_.*)?`)},
	},
	{
		hosts:      compileAlternatives(`dai\.ly`),
		isPlatform: true,
		forms:      []linkForm{newPathForm("dailymotion", `/([a-zA-Z0-9]+)`)},
	},
	{
		hosts:      compileAlternatives(`rumble\.com`),
		isPlatform: true,
		forms: []linkForm{
			newPathForm("rumble", `(?:/shorts)?/(v[a-z0-9]+)-[^/]*\.html`),
			newPathForm("rumble-path", `/((?:embed|shorts)/v\w+)`),
		},
		trackingNames: []string{"e9s", "mref", "mc"},
	},
	{
		hosts:      compileAlternatives(`(?:old\.)?bitchute\.com`),
		isPlatform: true,
		forms:      []linkForm{newPathForm("bitchute", `/(?:video|embed)/([\w-]+)`)},
	},
	{
		hosts:      compileAlternatives(`(?:ebd\.)?cda\.pl`),
		isPlatform: true,
		forms:      []linkForm{newPathForm("cda", `/(?:video|\d+x\d+)/(\w+)`+anySuffix)},
	},
	{
		hosts:      compileAlternatives(`wykop\.pl`),
		isPlatform: true,
		forms: []linkForm{
			newPathForm("wykop-comment", `/(link|wpis)/(\d+)(?:/[^/]+)?/(?:komentarz|comment)/(\d+)`+anySuffix),
			newPathForm("wykop", `/(link|wpis)/(\d+)`+anySuffix),
		},
	},
	{
		hosts:         compileAlternatives(`open\.spotify\.com`),
		isPlatform:    true,
		forms:         []linkForm{newPathForm("spotify", `(?:/intl-[a-z]+|/embed)?/((?:episode|track)/\w+)`)},
		trackingNames: []string{"si"},
	},
	{
		hosts:      compileAlternatives(`(?:docs|drive)\.google\.com`),
		isPlatform: true,
		forms: []linkForm{
			newPathForm("google-drive", `/\w+(?:/u/\d+)?/d/((?:e/)?[\w-]+)`+anySuffix),
			newQueryForm("google-drive", `/(?:open|uc)`, "id"),
		},
		trackingNames: []string{"usp", "ouid"},
	},
	{
		// Search results, inboxes and sign-in pages.
		hosts: compileAlternatives(
			`(?:accounts\.|mail\.)?`+googleHost, `bing\.com`, `duckduckgo\.com`, `messenger\.com`, `web\.(?:whatsapp\.com|telegram\.org)`),
		isPlatform: true,
	},
	{
		hosts:         compileAlternatives(`[^.]+\.substack\.com`),
		trackingNames: []string{"r", "triedredirect", "showwelcomeonshare"},
	},
	{
		hosts:         compileAlternatives(`(?:[^.]+\.)?medium\.com`),
		forms:         []linkForm{newPathForm("medium", `/(?:p/|.*-)([0-9a-f]{12})`)},
		trackingNames: []string{"source"},
	},
	{
		hosts:         compileDomains("msn.com", "bbc.com", "bbc.co.uk", "nytimes.com", "yahoo.com"),
		trackingNames: []string{"ocid", "cvid", "ei", "ncid", "smid", "smtyp"},
	},
	{
		hosts:         compileAlternatives(`[^.]+\.blogspot\.com`),
		trackingNames: []string{"m", "spref"},
	},
	{
		hosts:         compileAlternatives(`[^.]+\.wikipedia\.org`),
		trackingNames: []string{"wprov"},
	},
}

var tiktokTrackingNames = []string{
	"_r", "_t", "_d", "is_from_webapp", "is_copy_url", "sender_device", "sender_web_id", "web_id", "u_code",
	"user_id", "sec_user_id", "sec_uid", "share_app_id", "share_item_id", "share_link_id", "social_share_type",
	"source", "timestamp", "checksum", "tt_from", "refer", "ug_btm", "preview_pb", "sharer_language",
}
