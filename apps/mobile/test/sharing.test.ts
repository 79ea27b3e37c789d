import { createSharing } from "../src/adapters/sharing";
import { isIos } from "./native/install";
import { sheet } from "./native/sharing";

const sharing = createSharing();

// Under Jest a view has no native handle, so the handle stands for the view.
const CARD = 42;

const shareCard = () => sharing.shareImage(CARD, "daylark-2027-01");
const shareQuote = () => sharing.shareText("Keep going.");

test("text reaches the sheet, and closing it counts as success", async () => {
  await shareQuote();
  expect(sheet.shown).toEqual([{ message: "Keep going." }]);
});

test("a view reaches the sheet as a PNG file", async () => {
  await shareCard();
  const url = isIos
    ? "file:///private/var/tmp/ReactNative/5F2A.png"
    : "file:///data/cache/daylark-2027-014711.png";
  expect(sheet.shown).toEqual([{ url, mimeType: "image/png" }]);
});

describe.each([
  ["text", shareQuote],
  ["an image", shareCard],
])("sharing %s", (_, share) => {
  test("twice at once opens one sheet", async () => {
    await Promise.all([share(), share()]);
    expect(sheet.shown).toHaveLength(1);
  });

  test("rejects while unavailable, and works afterwards", async () => {
    sheet.available = false;
    await expect(share()).rejects.toThrow("ERR_SHARING_FAILED");
    sheet.available = true;
    await share();
    expect(sheet.shown).toHaveLength(1);
  });
});
