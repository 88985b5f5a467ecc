import { expect } from "@playwright/test";
import type { Browser, CDPSession, Locator, Page, Request } from "@playwright/test";

import { NORTH_LOCATION } from "@/dev/demo-locations";
import type { PreviewControls } from "@/dev/preview-controls";
import { TEST_API_URL, TEST_METRO_URL } from "@/dev/scripts/test-stack";
import type { Coordinates } from "@/platform/map-view";
import type { Preferences } from "@/stores/preferences";
import type { RootParamList } from "@/types/navigation";

import { logIn } from "./api";
import { ApiFaults } from "./api-faults";
import { generatePhoto } from "./photos";
import { getPreviewFile } from "./preview-files";

export const PHONE_SIZES = {
  small: { width: 320, height: 568, insets: { top: 24, bottom: 0 } },
  regular: { width: 390, height: 844, insets: { top: 44, bottom: 20 } },
  large: { width: 430, height: 932, insets: { top: 54, bottom: 34 } },
};

type PhoneLocation = (Coordinates & { accuracyM?: number }) | "denied" | "undetermined";

export interface PhoneOptions {
  /** A username of dev/accounts.json. Without it the phone is an anonymous citizen's. */
  account?: string;
  location?: PhoneLocation;
  camera?: "granted" | "blocked";
  language?: "en" | "bn";
  theme?: "light" | "dark";
  size?: keyof typeof PHONE_SIZES;
  pixelRatio?: number;
  /** Sets faults that must apply to the app's first requests. */
  faults?: (faults: ApiFaults) => void;
}

function formatLocation(location: PhoneLocation): string {
  if (typeof location === "string") return location;
  return [location.lat, location.lng, location.accuracyM ?? 8].join(",");
}

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return /^(http|ws)s?:$/.test(protocol) && !["localhost", "127.0.0.1"].includes(hostname);
}

/** One installation of the app: a browser context with its own storage and device id. */
export class Phone {
  readonly faults = new ApiFaults();
  /** Uncaught exceptions and requests to other hosts. Any entry fails the test. */
  readonly errors: string[] = [];
  private readonly pendingRequests = new Set<Request>();

  private constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  static async create(browser: Browser, options: PhoneOptions): Promise<Phone> {
    const context = await browser.newContext({
      locale: options.language === "bn" ? "bn-BD" : "en-GB",
      colorScheme: options.theme ?? "light",
      timezoneId: "Asia/Dhaka",
      reducedMotion: "reduce",
      // A page that Playwright serves has no IP address, so Chromium treats it as a public site.
      permissions: ["local-network-access"],
      deviceScaleFactor: options.pixelRatio ?? 1,
    });
    const page = await context.newPage();
    return new Phone(page, await context.newCDPSession(page));
  }

  async launch(options: PhoneOptions): Promise<void> {
    await this.interceptRequests();
    await this.setSize(options.size ?? "regular");
    options.faults?.(this.faults);
    const query = new URLSearchParams({
      api: TEST_API_URL,
      camera: options.camera ?? "granted",
      location: formatLocation(options.location ?? NORTH_LOCATION),
    });
    await this.page.goto(`${TEST_METRO_URL}/preview.html?production&${query}`);
    await this.waitUntilStarted();
    if (options.account) await this.signIn(options.account);
  }

  private async interceptRequests(): Promise<void> {
    const context = this.page.context();
    this.page.on("pageerror", (error) => this.errors.push(error.stack ?? error.message));
    this.page.on("request", (request) => this.pendingRequests.add(request));
    this.page.on("requestfinished", (request) => this.pendingRequests.delete(request));
    this.page.on("requestfailed", (request) => this.pendingRequests.delete(request));
    await context.route(isExternalUrl, (route) => {
      this.errors.push(`Request to a non-loopback host: ${route.request().url()}`);
      return route.abort();
    });
    await context.route(`${TEST_METRO_URL}/**`, async (route) =>
      route.fulfill(await getPreviewFile(route.request().url())),
    );
    await this.faults.install(context);
  }

  private async waitUntilStarted(): Promise<void> {
    const isStarted = () => this.page.evaluate(() => window.nojorPreview?.isReady());
    await expect
      .poll(async () => this.errors[0] ?? (await isStarted()), { intervals: [50], timeout: 60_000 })
      .toBeTruthy();
    expect(this.errors).toEqual([]);
  }

  /** Runs `action` in the page, where it can reach the stand-ins. It cannot capture variables. */
  async control<Result, Argument = undefined>(
    action: (controls: PreviewControls, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    return this.page.evaluate(`(${action})(window.nojorPreview, ${JSON.stringify(argument)})`);
  }

  /** Ends the process and starts the app again, with its storage and connection unchanged. */
  async restart(): Promise<void> {
    this.pendingRequests.clear();
    await this.page.reload();
    await this.waitUntilStarted();
  }

  /** Starts a session without the Sign In screen. */
  async signIn(username: string): Promise<void> {
    // Sign In asks for this permission; without it, unread notifications appear as toasts.
    await this.control(({ localNotifications }) => localNotifications.permission.request());
    await this.control(
      ({ services }, login) => services.session.start(login),
      await logIn(username),
    );
    await this.waitUntilIdle();
  }

  async openScreen<Name extends keyof RootParamList>(name: Name, params?: RootParamList[Name]) {
    await this.control((controls, route) => controls.openScreen(route.name, route.params), {
      name,
      params,
    });
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.context().setOffline(!isOnline);
    await this.control((controls, value) => controls.setOnline(value), isOnline);
  }

  async setLocation(location: PhoneLocation): Promise<void> {
    await this.control((controls, value) => controls.setLocation(value), formatLocation(location));
  }

  async setSize(size: keyof typeof PHONE_SIZES): Promise<void> {
    const { insets, ...viewport } = PHONE_SIZES[size];
    await this.page.setViewportSize(viewport);
    await this.devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
  }

  async setPreferences(changes: Partial<Preferences>): Promise<void> {
    await this.control((controls, value) => controls.updatePreferences(value), changes);
  }

  /** Taps a button that opens the camera or the gallery, and answers with `photo`. */
  async providePhoto(button: Locator, photo: ReturnType<typeof generatePhoto> = generatePhoto()) {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), button.click()]);
    await chooser.setFiles(photo);
  }

  async scanCode(content: string): Promise<void> {
    await expect.poll(() => this.control(({ scanner }) => scanner.isActive())).toBe(true);
    await this.control(({ scanner }, value) => scanner.scan(value), content);
  }

  /** Waits until 200 ms pass with no request in flight, other than held ones. */
  async waitUntilIdle(): Promise<void> {
    let idleCheckCount = 0;
    const countIdleChecks = async () => {
      await this.page.evaluate(() => document.fonts.ready.then(() => undefined));
      const isBusy = [...this.pendingRequests].some((item) => !this.faults.heldRequests.has(item));
      idleCheckCount = isBusy ? 0 : idleCheckCount + 1;
      return idleCheckCount;
    };
    await expect.poll(countIdleChecks, { intervals: [50] }).toBeGreaterThan(4);
  }
}
