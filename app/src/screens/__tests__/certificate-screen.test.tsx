import { alongRoute, finished, launchApp, newPhone, rows, testingLibrary, travel, wait } from "@test/app";

jest.mock("react-native-view-shot", () => require("@test/fakes/pictures").viewShot);
jest.mock("expo-file-system", () => require("@test/fakes/pictures").fileSystem);
jest.mock("expo-media-library", () => require("@test/fakes/pictures").mediaLibrary);
jest.mock("expo-sharing", () => require("@test/fakes/pictures").sharing);
jest.mock("@react-navigation/elements", () => ({ useHeaderHeight: () => 0 }));
jest.mock("react-native-gesture-handler", () => {
  const gesture = new Proxy(() => gesture, { get: () => gesture });
  return { Gesture: gesture, GestureDetector: ({ children }) => children };
});

const NAME = "Kőszegi-Szűcs Őzike";
const HIDDEN = { includeHiddenElements: true };
let app, library, pictures, screen;

beforeAll(async () => {
  newPhone();
  app = await launchApp();
  library = testingLibrary();
  await finished(require("@/services/profile").saveProfile({ displayName: "Őzi", certificateName: NAME }));
  for (const stretch of [{ lengthM: 28_000 }, { fromM: 28_000, lengthM: 900 }]) {
    expect(rows("SELECT * FROM certificates")).toEqual([]);
    await finished(app.startRecording({ lakeId: "velence", mode: "bike" }));
    await travel(alongRoute({ ...stretch, speedKmh: 20, intervalSeconds: 10 }));
    await app.finish();
  }
});

afterEach(() => {
  library.cleanup();
  jest.restoreAllMocks();
});

const settle = () => library.act(() => wait(50));

/** The test renderer lays nothing out, so this reports a size to whatever waits for one. */
async function layOut() {
  await settle();
  for (const node of screen.root.findAll(({ type, props }) => typeof type === "string" && props.onLayout)) {
    const width = node.type === "Text" ? String(node.children[0]).length * node.props.style?.fontSize * 0.5 || 0 : 360;
    const { onLayout } = node.props;
    await library.act(async () => onLayout({ nativeEvent: { layout: { width, height: 500 } }, persist() {} }));
  }
  await settle();
}

async function openOn({ os = "ios", version = 34, ratio = 3 } = {}) {
  const { PixelRatio, Platform } = require("react-native");
  Platform.OS = os;
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  jest.spyOn(PixelRatio, "get").mockReturnValue(ratio);
  pictures = require("@test/fakes/pictures").resetPictures();
  pictures.mounted = () => screen.queryByTestId("capture-copy", HIDDEN);

  require("@/i18n");
  const { createElement } = require("react");
  const { QueryClientProvider } = require("@tanstack/react-query");
  const route = { params: { tourId: rows("SELECT id FROM tours")[0].id } };
  screen = library.render(
    createElement(
      QueryClientProvider,
      { client: require("@/services/query-client").queryClient },
      createElement(
        require("react-native-paper").ThemeProvider,
        { theme: require("@/constants/theme").LIGHT_THEME },
        createElement(require("../certificate-screen").CertificateScreen, { route }),
      ),
    ),
  );
  await layOut();
  await layOut();
}

async function press(name: string, role = "button") {
  library.fireEvent.press(screen.getByRole(role, { name }));
  await layOut();
}

const saved = () => screen.queryByText("Saved to your gallery");

test("check 8: Save image writes the completed tour's certificate to the gallery, and one coupon is issued", async () => {
  await openOn();
  await press("Save image");

  expect(pictures.gallery).toMatchObject([{ name: "velence-bike-certificate-2026-06-06.png" }]);
  expect(pictures.gallery[0].texts).toEqual(expect.arrayContaining([NAME, "6 June 2026", "CYCLING", "PENDING"]));
  expect(saved()).toBeTruthy();
  expect(rows("SELECT challenge_id FROM coupons")).toEqual([{ challenge_id: "complete-velence" }]);

  await press("Save image");
  expect(pictures.gallery).toHaveLength(2);
  expect(pictures.mounted()).toBeNull();
});

test.each([
  { os: "ios", version: 18, ratio: 2, prompts: ["add only"] },
  { os: "ios", version: 18, ratio: 3, prompts: ["add only"] },
  { os: "android", version: 29, ratio: 1.5, prompts: ["add only"] },
  { os: "android", version: 30, ratio: 2.625, prompts: [] },
  { os: "android", version: 36, ratio: 3.5, prompts: [] },
])("$os $version at $ratio x asks only what it must, and saves both sizes sharp", async ({ prompts, ...device }) => {
  await openOn(device);
  await press("Save image");
  expect(pictures.prompts).toEqual(prompts);
  await press("9:16", "radio");
  await press("Save image");
  expect(pictures.gallery).toMatchObject([
    { width: 2100, height: 2970, rescaled: false },
    { width: 1512, height: 2688, rescaled: false, name: expect.stringMatching(/-9x16\.png$/) },
  ]);
});

test("no text on the picture follows the system's text size", async () => {
  await openOn();
  const texts = screen.getByRole("img").findAll((node) => node.type === "Text");
  expect(texts.length).toBeGreaterThan(30);
  expect(texts.filter((text) => text.props.allowFontScaling !== false)).toEqual([]);
});

test("refused access offers Share, which takes no second press and claims nothing", async () => {
  await openOn({ os: "android", version: 29 });
  pictures.answer = "denied";
  await press("Save image");
  expect(screen.getByText(/Share the image instead/)).toBeTruthy();

  await press("Share");
  await press("Share");
  await press("Save image");
  await library.act(async () => pictures.closeSheet());
  await settle();
  expect(pictures).toMatchObject({ shared: [{ width: 2100 }], gallery: [], prompts: ["add only"] });
  expect(saved()).toBeNull();
  expect(screen.queryByText(/could not be/)).toBeNull();
});

test.each([
  ["capture", "Save image", /could not be saved/],
  ["gallery", "Save image", /could not be saved/],
  ["share", "Share", /could not be shared/],
])("a failed %s is said, and the next try works", async (failing, action, said) => {
  await openOn();
  pictures.failing = failing;
  await press(action);
  expect(screen.getByText(said)).toBeTruthy();
  expect(saved()).toBeNull();

  pictures.failing = null;
  await press("Save image");
  expect(screen.queryByText(said)).toBeNull();
  expect(pictures.gallery).toHaveLength(1);
});

test("once it is confirmed, its link is shared in the certificate's language", async () => {
  const share = jest.spyOn(require("react-native").Share, "share").mockResolvedValue({ action: "sharedAction" });
  const name = "Share a link to the public page";
  await openOn();
  expect(screen.queryByRole("button", { name })).toBeNull();

  rows("UPDATE certificates SET serial = 'VEL-2026-0001-K7QX', verify_url = 'https://lakes.example/verify/abc'");
  await library.act(() => finished(require("@/services/stored-data").refreshStoredData()));
  await press("Magyar", "radio");
  await press(name);
  expect(share.mock.calls).toEqual([[{ message: "https://lakes.example/verify/abc?lang=hu" }]]);
});
