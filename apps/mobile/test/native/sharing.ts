import {
  codedError,
  freshState,
  installExpoModule,
  installTurboModule,
  isIos,
} from "./install";

export const sheet = freshState(() => ({
  shown: [],
  available: true,
  isOpen: false,
}));

async function show(content) {
  if (!sheet.available) throw codedError("ERR_SHARING_FAILED");
  if (sheet.isOpen) throw codedError("ERR_SHARING_IN_PROGRESS");
  sheet.shown.push(content);
  sheet.isOpen = true;
  await new Promise(setImmediate);
  sheet.isOpen = false;
}

installTurboModule("RNViewShot", {
  captureRef: async (_view, { format, fileName }) =>
    isIos
      ? `/private/var/tmp/ReactNative/5F2A.${format}`
      : `file:///data/cache/${fileName}4711.${format}`,
});

installExpoModule("ExpoSharing", {
  async shareAsync(url, { mimeType }) {
    if (!url.startsWith("file:///")) throw new Error("Not a file's address.");
    await show({ url, mimeType });
  },
});

if (isIos) {
  installTurboModule("ActionSheetManager", {
    // The user closes the sheet without sharing, which only iOS reports.
    showShareActionSheetWithOptions({ message }, fail, finish) {
      show({ message }).then(() => finish(false, null), fail);
    },
  });
} else {
  installTurboModule("ShareModule", {
    share: ({ message }) =>
      show({ message }).then(() => ({ action: "sharedAction" })),
  });
}
