import type { Scene, SceneContext } from '../scene';

const PAGE_TURN_MS = 700;

function turnTourPages(pageCount: number) {
  return async ({ page, press }: SceneContext) => {
    for (let index = 0; index < pageCount; index += 1) {
      await press('Next');
      await page.waitForTimeout(PAGE_TURN_MS);
    }
  };
}

function scrollDown(distance: number) {
  return async ({ page }: SceneContext) => {
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, distance);
  };
}

export const scenes: Scene[] = [
  ...[0, 1, 2, 3].map((index) => ({
    name: `tour-${index + 1}`,
    isFirstLaunch: true,
    prepare: turnTourPages(index),
  })),
  { name: 'home-first-day', now: '2027-01-11T09:00:00' },
  { name: 'home-filled', seed: 'typical' },
  {
    name: 'home-scrolled',
    seed: 'typical',
    now: '2027-01-12T09:00:00',
    settings: { hideBrowse: true },
    prepare: scrollDown(2000),
  },
  {
    name: 'home-streak',
    seed: 'typical',
    prepare: ({ page }) => page.getByText('12', { exact: true }).click(),
  },
  { name: 'home-famous-lines', url: '/famous-lines' },
  { name: 'home-excerpts', url: '/excerpts' },
  { name: 'settings-top', url: '/settings' },
  { name: 'settings-middle', url: '/settings', prepare: scrollDown(800) },
  { name: 'settings-bottom', url: '/settings', prepare: scrollDown(5000) },
  { name: 'settings-about', url: '/about' },
];
