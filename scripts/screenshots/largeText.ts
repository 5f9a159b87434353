import type { BrowserContext, Page } from 'playwright-core';

// react-native-web does not read the system's text size, so these functions imitate it.

/** Makes `useWindowDimensions()` report `fontScale`, which react-native-web fixes at 1. Reload afterwards. */
export async function overrideFontScale(context: BrowserContext, fontScale: number): Promise<void> {
  await context.route(/\/index[^/]*\.(js|bundle)/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/fontScale: ?1\b/g, `fontScale:${fontScale}`);
    await route.fulfill({ response, body });
  });
}

/** Scales the text that is on the page now. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const textElements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] > span')];
    const sizes = textElements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}
