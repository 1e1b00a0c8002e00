import { execFileSync } from "node:child_process";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

/**
 * Under Jest, NativeWind ignores `className`. This compiles the app's styles for the phone, as
 * Metro does, and applies them through NativeWind's phone runtime in every test of the file.
 */
export function setUpNativeStyles() {
  let css;

  beforeAll(() => {
    css = execFileSync("npx", ["tailwindcss", "--input", "src/global.css"], {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      encoding: "utf8",
      stdio: "pipe",
    });
    setupAllComponents();
  });

  beforeEach(() => registerCSS(css, { inlineRem: 16 }));
}
