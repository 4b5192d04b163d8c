import { alongRoute, launchApp, newPhone, newRuntime, rows, travel } from "@test/app";

/** What the task may load of the app's own code. */
const RECORDER =
  /^(services\/(recording\/(?!view|end-options)|location\/|notifications\/|clock|log|files|tours\/(evaluate-tour|open-tour))|data\/|atoms\/app|i18n\/|utils\/)/;
const UI_LIBRARIES = /^(@react-navigation|@tanstack|@expo\/vector-icons|expo-font|react-native-(?!uuid))/;

const loadedUnder = (folder: string) =>
  Object.keys(require.cache).flatMap((path) => (path.includes(folder) ? [path.split(folder).at(-1)] : []));

test("a launch for the task stores its fixes, and loads the recorder and no UI", async () => {
  newPhone();
  await (await launchApp()).startRecording({ lakeId: "velence", mode: "walk" });
  newRuntime();
  require("../../../../index");
  const walk = alongRoute({ lengthM: 100 });
  await travel(walk);

  expect(rows("select * from fixes")).toHaveLength(walk.length);
  const own = loadedUnder("/app/src/");
  expect(own).toContain("services/recording/recorder.ts");
  expect(own.filter((path) => !RECORDER.test(path))).toEqual([]);
  expect(loadedUnder("/node_modules/").filter((path) => UI_LIBRARIES.test(path))).toEqual([]);
});
