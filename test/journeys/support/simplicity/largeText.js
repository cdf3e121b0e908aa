/**
 * An init script. Browsers always report a font scale of 1, so this emulates a phone at 200%:
 * it doubles every font-size and line-height except those of icons.
 */
export function doubleTextSizes() {
  const MAX_SIZE_PX = 64;

  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const sizeDeclaration = /((?:font|font-size|line-height): ?)([\d.]+)px/g;
    const scaledRule = rule.replace(sizeDeclaration, (_, prefix, size) => `${prefix}${2 * size}px`);
    return insertRule.call(this, scaledRule, index);
  };

  // Inline styles bypass insertRule, so each possible value gets an overriding rule.
  const overrides = [];
  for (let size = 1; size <= MAX_SIZE_PX; size += 1) {
    for (const property of ["font-size", "line-height"]) {
      const selector = `[style*="${property}: ${size}px"]:not([style*="material-community"])`;
      overrides.push(`${selector} { ${property}: ${2 * size}px !important }`);
    }
  }
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(overrides.join("\n"));
  document.adoptedStyleSheets = [sheet];
}
