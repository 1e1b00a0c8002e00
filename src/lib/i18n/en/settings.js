export const settings = {
  title: "Settings",
  activity: "Your activity",
  preferences: "Preferences",
  information: "About",
  system: "System",
  language: "Language",
  appearance: "Appearance",
  light: "Light",
  dark: "Dark",
  version: "Lakmus {{version}}",
  staffSignIn: "Staff sign-in",
  staff: {
    section: "Fact-checking",
    queue: "Staff queue",
    subtitle: "Reports waiting for a verdict",
  },
  about: {
    title: "About Lakmus",
    tagline: "A litmus test for what you read online",
    description:
      "Anyone can ask us to check a post, an article or a picture. You don't need an account.",
    stepsTitle: "How it works",
    steps: {
      report: {
        title: "You report it",
        text: "Share a link or a screenshot to Lakmus, and ask about the claim that you doubt.",
      },
      check: {
        title: "People check it",
        text: "Our experts and community opinion leaders compare the claim with reliable sources.",
      },
      publish: {
        title: "Everyone gets the answer",
        text: "We publish the verdict with its sources, and e-mail you the link.",
      },
    },
    principlesTitle: "What you can expect",
    principles: {
      sources: {
        title: "Sources you can open",
        text: "Each of our verdicts lists its sources, so you can check our work.",
      },
      corrections: {
        title: "Corrections in the open",
        text: "When we change a verdict, it says what changed and when. A retracted one gives the reason.",
      },
      credit: {
        title: "Credit to other newsrooms",
        text: "A verdict from another publisher carries its name and a link to the original.",
      },
    },
  },
  ratings: {
    title: "How we rate claims",
    introduction:
      "We rate one specific claim, not the person who made it or the site that published it.",
    details: {
      true: "It is accurate and leaves out nothing important.",
      mostly_true: "A number, a date or a detail is off, which doesn't change the meaning.",
      misleading:
        "A real photo or quote is about something else, or the conclusion doesn't follow.",
      false: "It is made up, altered or disproved by the evidence.",
      unverifiable: "The data doesn't exist or isn't public. That makes it neither true nor false.",
    },
  },
  privacy: {
    title: "Your e-mail and privacy",
    summary: "Encrypted, hidden from staff, deleted after we reply",
    introduction: "Lakmus has no reader accounts, no ads and no tracking.",
    policy: "Privacy policy",
    emailTitle: "Your e-mail address",
    email: {
      encrypted: {
        title: "Encrypted and kept apart",
        text: "It is never part of your report, and fact-checkers never see it.",
      },
      deleted: {
        title: "Used once, then deleted",
        text: "We delete it as soon as we send you the verdict or the reason for a rejection, and after 60 days at the latest.",
      },
    },
    reportTitle: "Your report",
    report: {
      published: {
        title: "The question and link become public",
        text: "They appear with the verdict. Only fact-checkers see your description and screenshots.",
      },
      lookup: {
        title: "Look-ups aren't stored",
        text: "While you search or write a report, we look up the link and text to find an existing verdict. We don't store those look-ups.",
      },
      device: {
        title: "A random ID for this installation",
        text: "It is sent with each report to count the limit of 10 a day. It says nothing about you or your phone.",
      },
    },
    phoneTitle: "On your phone",
    phone: {
      drafts: {
        title: "Drafts stay here until you send them",
        text: "That includes the address typed in them. On an iPhone, draft screenshots can be part of your device backup.",
      },
      crashes: {
        title: "Crash reports",
        text: "If the app fails, it can send a technical report, with no e-mail address and no screenshots.",
      },
    },
  },
};
