// A browser forgives each of these. A phone's views crash on them, or draw nothing.
const FLAGS = /^(aria-(checked|disabled|expanded|hidden|selected)|accessible|focusable|editable)$/;
const WORDS = /^(aria-label|accessibilityLabel|accessibilityHint|placeholder)$/;

const isNot = (type, value) => value !== undefined && value !== null && typeof value !== type;
const isBadFlag = (value) => isNot("boolean", value) && value !== "mixed";
const isBadMeasure = (value) => typeof value !== "object" && /NaN|Infinity/.test(String(value));

function isRefused(name, value) {
  if (FLAGS.test(name)) return isBadFlag(value);
  if (WORDS.test(name)) return isNot("string", value);
  if (name === "accessibilityState") return Object.values(value ?? {}).some(isBadFlag);
  if (name === "d") return /[^-+\d\s.,eMLHVCSQTAZ]/i.test(value);
  if (name === "style") {
    return [value].flat(Infinity).some((style) => Object.values(style ?? {}).some(isBadMeasure));
  }
  return typeof value === "number" && Number.isNaN(value);
}

/** What a phone would refuse in a rendered tree, in words. */
export function nativeFaultsIn({ type, props, children }) {
  const ownFaults = Object.entries(props)
    .filter(([name, value]) => isRefused(name, value))
    .map(([name, value]) => `${type} has ${name} ${JSON.stringify(value)}`);
  const innerFaults = (children ?? []).flatMap((child) => {
    if (typeof child !== "string") return nativeFaultsIn(child);
    return type === "Text" ? [] : [`${type} holds the bare text "${child}"`];
  });
  return [...ownFaults, ...innerFaults];
}
