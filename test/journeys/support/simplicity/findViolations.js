/**
 * Returns one message for each simplicity rule that the visible screen violates. `textScale` is 1 or 2.
 * Playwright serializes this function into the page, so it cannot reference anything outside its body.
 */
export function findViolations({ textScale }) {
  const MIN_TARGET_SIZE = 56;
  const MIN_FONT_SIZE = 16 * textScale;
  const MIN_CONTRAST_RATIO = 7;
  const ROLE_SELECTORS = ["button", "link", "tab", "radio", "checkbox", "switch"].map((role) => `[role=${role}]`);
  const FIELD_SELECTOR = "input, textarea, select";
  const CONTROL_SELECTOR = ["a[href]", "button", '[tabindex="0"]', FIELD_SELECTOR, ...ROLE_SELECTORS].join();
  const ICON_GLYPHS = /^[\p{Private_Use}\s]*$/u;

  const violations = new Set();
  const addViolation = (rule, text, detail = "") =>
    violations.add(`${rule}: "${text.trim().slice(0, 50)}" ${detail}`.trim());
  const getSelfAndAncestors = (element) => (element ? [element, ...getSelfAndAncestors(element.parentElement)] : []);
  const isScrollable = (overflow) => overflow === "auto" || overflow === "scroll";

  /** Inactive screens stay mounted with aria-hidden set, and are excluded. */
  function listActiveElements(element) {
    const isInactiveScreen = element.ariaHidden === "true" && element.querySelector(CONTROL_SELECTOR);
    if (isInactiveScreen || getComputedStyle(element).display === "none") return [];
    return [element, ...[...element.children].flatMap(listActiveElements)];
  }

  function getAccessibleName(node) {
    if (node.nodeType === Node.TEXT_NODE) return ICON_GLYPHS.test(node.data) ? "" : node.data;
    if (node.nodeType !== Node.ELEMENT_NODE || node.ariaHidden === "true") return "";
    if (node.ariaLabel || node.matches(FIELD_SELECTOR)) return node.ariaLabel ?? "";
    return [...node.childNodes].map(getAccessibleName).join(" ").trim();
  }

  function checkControl(control) {
    const name = getAccessibleName(control);
    const { width, height, left, right } = control.getBoundingClientRect();
    if (!name) addViolation("unnamed control", control.outerHTML);
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      addViolation("small target", name, `is ${Math.round(width)}x${Math.round(height)} px`);
    }
    if (left < -1 || right > innerWidth + 1) addViolation("clipped control", name);
  }

  function blendColor(backgroundRgb, cssColor, opacity = 1) {
    const [red, green, blue, alpha = 1] = cssColor.match(/[\d.]+/g).map(Number);
    const weight = alpha * opacity;
    return [red, green, blue].map((channel, index) => channel * weight + backgroundRgb[index] * (1 - weight));
  }

  /** Relative luminance as WCAG 2 defines it. */
  function getLuminance(rgb) {
    const [red, green, blue] = rgb
      .map((channel) => channel / 255)
      .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  function getContrastRatio(element, color) {
    let backgroundRgb = [255, 255, 255];
    let opacity = 1;
    for (const layer of getSelfAndAncestors(element).reverse()) {
      const style = getComputedStyle(layer);
      backgroundRgb = blendColor(backgroundRgb, style.backgroundColor);
      opacity *= style.opacity;
    }
    const luminances = [backgroundRgb, blendColor(backgroundRgb, color, opacity)].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  function checkLegibility(element, text, { fontSize, color }) {
    const contrastRatio = getContrastRatio(element, color);
    if (parseFloat(fontSize) < MIN_FONT_SIZE) addViolation("small text", text, `is ${fontSize}`);
    if (contrastRatio < MIN_CONTRAST_RATIO) addViolation("low contrast", text, `is ${contrastRatio.toFixed(1)}:1`);
  }

  /** Text outside a scroll container's viewport is reachable, provided that the container can show one target. */
  function isClipped(element, textRect) {
    // Glyph boxes are slightly taller than a tight line height.
    const tolerance = 0.15 * parseFloat(getComputedStyle(element).fontSize);
    let { top, bottom } = textRect;
    for (const container of getSelfAndAncestors(element)) {
      const { display, overflowY } = getComputedStyle(container);
      if (display === "inline" || (container !== element && overflowY === "visible")) continue;
      const bounds = container.getBoundingClientRect();
      if (textRect.left < bounds.left - 1 || textRect.right > bounds.right + 1) return true;
      if (isScrollable(overflowY)) {
        if (bounds.height < Math.min(MIN_TARGET_SIZE, container.scrollHeight - 1)) return true;
        ({ top, bottom } = bounds);
      } else if (top < bounds.top - tolerance || bottom > bounds.bottom + tolerance) {
        return true;
      }
    }
    return false;
  }

  function checkText(node) {
    const element = node.parentElement;
    checkLegibility(element, node.data, getComputedStyle(element));
    // Measured per word, because trailing whitespace overflows its line box.
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (isClipped(element, range.getBoundingClientRect())) addViolation("clipped text", node.data);
      // With textScale 2, a long word can be wider than the screen and must wrap.
      const isSplit = range.getClientRects().length > 1 && /^\p{Letter}+[.,:]?$/u.test(word);
      if (isSplit && textScale === 1) addViolation("split word", word);
    }
  }

  function checkTextField(field) {
    const style = getComputedStyle(field);
    checkLegibility(field, getAccessibleName(field), style);
    if (!field.placeholder.trim() || field.value) return;

    checkLegibility(field, field.placeholder, getComputedStyle(field, "::placeholder"));
    const context = new OffscreenCanvas(1, 1).getContext("2d");
    context.font = `${style.fontSize} ${style.fontFamily}`;
    const contentWidth = field.clientWidth - parseFloat(style.paddingLeft) - parseFloat(style.paddingRight);
    if (field.matches("input") && context.measureText(field.placeholder).width > contentWidth + 1) {
      addViolation("clipped text", field.placeholder);
    }
  }

  function checkHorizontalScroll(element) {
    const canScroll = element === document.documentElement || isScrollable(getComputedStyle(element).overflowX);
    if (canScroll && element.scrollWidth > element.clientWidth + 1) {
      addViolation("horizontal scrolling", getAccessibleName(element));
    }
  }

  checkHorizontalScroll(document.documentElement);
  for (const element of listActiveElements(document.body)) {
    if (element.matches(CONTROL_SELECTOR)) checkControl(element);
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    if (element.matches("input, textarea")) {
      checkTextField(element);
    } else {
      checkHorizontalScroll(element);
      [...element.childNodes].filter((node) => node instanceof Text && !ICON_GLYPHS.test(node.data)).forEach(checkText);
    }
  }
  return [...violations];
}
