// The way of a picture from a view to the gallery or the share sheet: view-shot, the file system, the media library
// and sharing, each as strict as its native side.
import { PixelRatio, Platform } from "react-native";

interface Picture {
  width: number;
  height: number;
  /** Android stretched the view's own bitmap to this size. */
  rescaled: boolean;
  texts: string[];
}

const fresh = () => ({
  /** What the user taps when asked for the gallery. */
  answer: "granted",
  granted: false,
  prompts: [] as string[],
  failing: null as null | "capture" | "gallery" | "share",
  /** The view that is mounted for capture, as the test renderer has it. */
  mounted: (): any => null,
  files: new Map<string, Picture>(),
  gallery: [] as (Picture & { name: string })[],
  shared: [] as (Picture & { name: string })[],
  /** Set while the share sheet is open. */
  closeSheet: null as null | (() => void),
});

export const pictures = fresh();
export const resetPictures = () => Object.assign(pictures, fresh());

function pictureAt(uri: string) {
  const picture = uri.startsWith("file:///") && pictures.files.get(uri);
  if (!picture) throw new Error(`No file at ${uri}`);
  return { ...picture, name: uri.split("/").pop()! };
}

export const viewShot = {
  async captureRef(ref: unknown, { width, height }: any) {
    const view = pictures.mounted();
    if (!ref || view?.props.collapsable !== false || pictures.failing === "capture")
      throw new Error("No view to capture");
    const own = Object.assign({}, ...view.props.style);
    const ratio = PixelRatio.get();
    const ios = Platform.OS === "ios";
    const size = ios ? { width: width * ratio, height: height * ratio } : { width, height };
    const texts = view.findAll((node) => node.type === "Text").map((node) => node.children[0]);
    const path = `/tmp/shot-${pictures.files.size}.png`;
    pictures.files.set(`file://${path}`, { ...size, texts, rescaled: !ios && Math.round(own.width * ratio) !== width });
    return ios ? path : `file://${path}`;
  },
};

export const fileSystem = {
  Paths: { cache: "file:///cache" },
  File: class {
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join("/");
    }
    async move(to: { uri: string }, { overwrite = false } = {}) {
      if (pictures.files.has(to.uri) && !overwrite) throw new Error("The destination exists");
      pictures.files.set(to.uri, pictureAt(this.uri));
      pictures.files.delete(this.uri);
    }
  },
};

const removed = async () => Promise.reject(new Error("This function is deprecated and always throws"));

export const mediaLibrary = {
  saveToLibraryAsync: removed,
  createAssetAsync: removed,
  async requestPermissionsAsync(writeOnly = false) {
    pictures.prompts.push(writeOnly ? "add only" : "whole gallery");
    pictures.granted = pictures.answer === "granted";
    return { granted: pictures.granted };
  },
  Asset: {
    async create(uri: string, album?: unknown) {
      const needsPermission = Platform.OS === "ios" || Number(Platform.Version) < 30;
      if (album || (needsPermission && !pictures.granted)) throw new Error("Missing permission");
      if (pictures.failing === "gallery") throw new Error("No space left on device");
      pictures.gallery.push(pictureAt(uri));
    },
  },
};

export const sharing = {
  async shareAsync(uri: string) {
    if (pictures.closeSheet || pictures.failing === "share")
      throw new Error("Another share request is being processed");
    pictures.shared.push(pictureAt(uri));
    await new Promise<void>((resolve) => (pictures.closeSheet = resolve));
    pictures.closeSheet = null;
  },
};
