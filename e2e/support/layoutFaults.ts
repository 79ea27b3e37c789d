/** Runs in the page. Lists what spills sideways, is cut off, or is too small for a thumb. */
export async function layoutFaults(): Promise<string[]> {
  const THUMB = 44;
  const CONTROLS =
    "button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";
  // Charts draw themselves once they have been measured.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);

  function isInsideScroller(
    element: Element,
    axis: "overflowX" | "overflowY",
  ): boolean {
    const parent = element.parentElement;
    if (!parent) return false;
    return (
      getComputedStyle(parent)[axis] === "auto" ||
      isInsideScroller(parent, axis)
    );
  }

  function faultOf(element: Element): string | undefined {
    const { left, right, bottom, width, height } =
      element.getBoundingClientRect();
    const isControl = element.matches(CONTROLS);
    const isText = [...element.childNodes].some((node) => node instanceof Text);
    if (isControl && Math.min(width, height) < THUMB)
      return `measures ${width} by ${height}`;
    const { overflowY, textOverflow } = getComputedStyle(element);
    if (
      !isControl &&
      overflowY === "auto" &&
      height < Math.min(2 * THUMB, element.scrollHeight - 1)
    )
      return `scrolls in a slit of ${height}`;
    if (!isControl && !isText && !element.matches("svg")) return undefined;

    if (
      isText &&
      !isControl &&
      textOverflow !== "ellipsis" &&
      element.scrollWidth > element.clientWidth + 1
    )
      return "is wider than its box";
    if (
      (left < 0 || right > innerWidth + 0.5) &&
      !isInsideScroller(element, "overflowX")
    )
      return `spans ${left} to ${right}`;
    if (bottom > innerHeight + 0.5 && !isInsideScroller(element, "overflowY"))
      return "is below the screen, with nothing to scroll";
    return undefined;
  }

  return [...document.body.querySelectorAll("*")]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .flatMap((element) => {
      const fault = faultOf(element);
      return fault
        ? `<${element.localName}> "${element.ariaLabel ?? element.textContent?.slice(0, 80)}" ${fault}`
        : [];
    });
}
