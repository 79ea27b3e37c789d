import { isIos } from "./install";

/** A runtime permission. iOS prompts once; Android gives up after two refusals. */
export function systemPermission() {
  return {
    granted: false,
    refusals: 0,
    userAgrees: true,
    read() {
      const unmet = this.refusals > 0 ? "denied" : "undetermined";
      return {
        status: this.granted ? "granted" : unmet,
        granted: this.granted,
        canAskAgain: this.granted || this.refusals < (isIos ? 1 : 2),
        expires: "never",
      };
    },
    prompt() {
      if (this.granted || !this.read().canAskAgain) return;
      if (this.userAgrees) this.granted = true;
      else this.refusals += 1;
    },
  };
}
