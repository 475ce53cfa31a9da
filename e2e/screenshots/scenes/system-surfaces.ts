import { findControl } from '../../support/preview';
import type { Scene, SceneContext } from '../scene';

/** A Settings row is named by its label and its description. */
function findRow({ page, translate }: SceneContext, label: string, role: 'button' | 'switch' = 'button') {
  return findControl(page, new RegExp(`^${translate(label)},`), role);
}

async function scrollToSurfaces(context: SceneContext) {
  await findRow(context, 'Daily reminder', 'switch').evaluate((row) => row.scrollIntoView());
  await context.page.mouse.wheel(0, -60);
}

function createGalleryScene(name: string, placement: string, options: Partial<Scene> = {}): Scene {
  return {
    name,
    url: '/widgets',
    seed: 'typical',
    prepare: ({ press }) => press(placement, 'radio'),
    ...options,
  };
}

/** Shows the progress and favorites widgets, which come last. */
function createGalleryEndScene(name: string, placement: string, options: Partial<Scene> = {}): Scene {
  return createGalleryScene(name, placement, {
    async prepare({ page, press, translate }) {
      await press(placement, 'radio');
      await page
        .getByRole('heading', { name: translate('Study progress') })
        .evaluate((heading) => heading.scrollIntoView());
    },
    ...options,
  });
}

export const scenes: Scene[] = [
  createGalleryScene('widgets-small', 'Small'),
  createGalleryScene('widgets-medium', 'Medium'),
  createGalleryScene('widgets-large', 'Large'),
  createGalleryScene('widgets-lock-screen', 'Lock screen'),
  createGalleryEndScene('widgets-user-data-small', 'Small'),
  createGalleryEndScene('widgets-user-data-large', 'Large'),
  createGalleryEndScene('widgets-android', 'Medium', { faults: ['system-android'] }),
  createGalleryEndScene('widgets-empty', 'Small', { seed: undefined }),
  createGalleryScene('widgets-loading', 'Medium', { corpus: 'pending' }),
  createGalleryScene('widgets-error', 'Medium', { corpus: 'failing' }),
  {
    name: 'reminder-on',
    url: '/settings',
    async prepare(context) {
      await findRow(context, 'Daily reminder', 'switch').click();
      await scrollToSurfaces(context);
    },
  },
  { name: 'reminder-denied', url: '/settings', faults: ['notifications-denied'], prepare: scrollToSurfaces },
  {
    name: 'reminder-time',
    url: '/settings',
    async prepare(context) {
      await findRow(context, 'Daily reminder', 'switch').click();
      await findRow(context, 'Reminder time').click();
    },
  },
  {
    name: 'quick-actions',
    url: '/settings',
    prepare: (context) => findRow(context, 'Quick actions').click(),
  },
  { name: 'app-icon', url: '/settings', prepare: (context) => findRow(context, 'App icon').click() },
];
