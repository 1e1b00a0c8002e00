import NetInfo from "@react-native-community/netinfo";
import * as Sentry from "@sentry/react-native";
import * as SecureStore from "expo-secure-store";
import { Share } from "react-native";

import { scrubEvent } from "@/lib/crash-scrubbing";

import { getApiBaseUrl } from "./api-base-url";
import { createCrashReporter } from "./crash-reporter";
import { createNetwork } from "./network";
import { outgoingShare } from "./outgoing-share";
import { secureStorage } from "./secure-storage";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "192.0.2.7:8081" } }));
jest.mock("expo-secure-store", () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  setItemAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe("getApiBaseUrl", () => {
  it("uses Metro's host in development", () => {
    expect(getApiBaseUrl({ isDevelopment: true })).toBe("http://192.0.2.7:8080");
  });

  it("removes a trailing slash", () => {
    const actual = getApiBaseUrl({
      configuredUrl: "https://lakmus.example/",
      isDevelopment: false,
    });

    expect(actual).toBe("https://lakmus.example");
  });

  it.each([undefined, "http://lakmus.example"])(
    "refuses %s in a release build",
    (configuredUrl) => {
      expect(() => getApiBaseUrl({ configuredUrl, isDevelopment: false })).toThrow(
        "EXPO_PUBLIC_API_URL",
      );
    },
  );
});

describe("network", () => {
  it("disables the reachability probe", () => {
    createNetwork();

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])("maps isConnected %s to isOnline %s", (isConnected, expected) => {
    const listener = jest.fn();
    createNetwork().subscribe(listener);

    NetInfo.addEventListener.mock.calls[0][0]({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(expected);
  });
});

describe("crashReporter", () => {
  it("leaves Sentry off without a DSN", () => {
    createCrashReporter(undefined).captureError(new Error("Failure"));

    expect(Sentry.init).not.toHaveBeenCalled();
    expect(Sentry.captureException).not.toHaveBeenCalled();
  });

  it("starts Sentry with scrubbing, and without breadcrumbs or screenshots", () => {
    createCrashReporter("https://key@sentry.example/1");

    const expected = {
      beforeSend: scrubEvent,
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      sendDefaultPii: false,
    };
    expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining(expected));
  });
});

describe("outgoingShare", () => {
  it("passes the link inside the message", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});

    await outgoingShare.shareText("False https://lakmus.example/verdict/1");

    expect(share).toHaveBeenCalledWith({ message: "False https://lakmus.example/verdict/1" });
  });
});

describe("secureStorage", () => {
  it("keeps a value on this device only", async () => {
    await secureStorage.setItem("token", "secret");

    const expectedOptions = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith("token", "secret", expectedOptions);
  });
});
