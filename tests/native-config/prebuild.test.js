const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { AndroidConfig } = require("expo/config-plugins");

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const CONFIG_INPUTS = ["app.config.js", "package.json", "assets", "src/lib/theme/tokens.js"];
const EXTENSION_DIRECTORY = "ios/SendtoLakmus";

let projectDirectory;
let manifest;

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

/** Returns a property list without the whitespace between its tags. */
function readPropertyList(relativePath) {
  return readProjectFile(relativePath).replace(/>\s+</g, "><");
}

function getIntentFilter(actionName, isMatch = () => true) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  return activity["intent-filter"].find(
    (filter) =>
      filter.action[0].$["android:name"] === `android.intent.action.${actionName}` &&
      isMatch(filter),
  );
}

beforeAll(async () => {
  projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "lakmus-prebuild-"));
  for (const name of CONFIG_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );

  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: projectDirectory,
    stdio: "pipe",
    env: {
      PATH: process.env.PATH,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_PUBLIC_API_URL: "https://lakmus.example",
    },
  });
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true, force: true }));

describe("iOS", () => {
  it("acceptance check 2: has a share extension for text, one link and five images", () => {
    const actual = readPropertyList(`${EXTENSION_DIRECTORY}/ShareExtension-Info.plist`);

    expect(actual).toContain("<string>com.apple.share-services</string>");
    expect(actual).toContain("SupportsText</key><true/>");
    expect(actual).toContain("SupportsWebURLWithMaxCount</key><integer>1</integer>");
    expect(actual).toContain("SupportsImageWithMaxCount</key><integer>5</integer>");
    expect(actual).not.toContain("SupportsWebPage");
  });

  it.each(["ios/Lakmus/Lakmus.entitlements", `${EXTENSION_DIRECTORY}/ShareExtension.entitlements`])(
    "has the App Group in %s",
    (relativePath) => {
      expect(readPropertyList(relativePath)).toContain("<string>group.app.lakmus</string>");
    },
  );

  it("opens the server's links and the lakmus scheme", () => {
    expect(readPropertyList("ios/Lakmus/Lakmus.entitlements")).toContain("applinks:lakmus.example");
    expect(readPropertyList("ios/Lakmus/Info.plist")).toContain("<string>lakmus</string>");
  });

  it("asks for no camera, microphone or Face ID permission", () => {
    expect(readPropertyList("ios/Lakmus/Info.plist")).not.toMatch(
      /NS(Camera|Microphone|FaceID)Usage/,
    );
  });

  it.each([
    ["en", "Lakmus attaches the screenshots"],
    ["pl", "Lakmus dołącza do zgłoszenia"],
  ])("explains photo access in %s", (language, expected) => {
    expect(readProjectFile(`ios/Lakmus/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(
      expected,
    );
  });
});

describe("Android", () => {
  it.each([
    ["SEND", ["text/plain", "image/*"]],
    ["SEND_MULTIPLE", ["image/*"]],
  ])("acceptance check 2: receives %s intents for %j", (actionName, expected) => {
    const actual = getIntentFilter(actionName).data.map(({ $ }) => $["android:mimeType"]);

    expect(actual).toEqual(expected);
  });

  it("verifies the server's verdict links", () => {
    const filter = getIntentFilter("VIEW", ({ $ }) => $?.["android:autoVerify"] === "true");

    const expected = {
      "android:scheme": "https",
      "android:host": "lakmus.example",
      "android:pathPrefix": "/verdict/",
    };
    expect(filter.data[0].$).toEqual(expected);
  });

  it("declares only the permissions that the app uses", () => {
    const actual = manifest.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    // Up to Android 12, the image picker's permission request needs both storage permissions.
    expect(actual.sort()).toEqual([
      "INTERNET",
      "READ_EXTERNAL_STORAGE",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("keeps the app's data out of backups", () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

    expect(application.$["android:allowBackup"]).toBe("false");
  });
});
