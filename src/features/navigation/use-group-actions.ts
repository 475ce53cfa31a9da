import { useLingui } from '@lingui/react/macro';

import type { MenuItem } from '@/components/MenuSheet';
import { useUserWrite } from '@/components/use-user-write';
import { saveQueue } from '@/user-data/queues';

import { openCardExport, openRecitation, openStudy, resumePassage, type PassageGroup } from './routes';

export type GroupActionName = 'read' | 'study' | 'recite' | 'card';

/** Returns what can be done with any group of passages. `getGroup` runs when an action is chosen. */
export function useGroupActions(
  getGroup: () => PassageGroup | Promise<PassageGroup>,
): Record<GroupActionName, MenuItem> {
  const { t } = useLingui();
  const runWrite = useUserWrite();

  async function openReadingQueue({ passageIds }: PassageGroup) {
    const [passageId] = passageIds;
    const queue = { passageIds: [...passageIds], position: 0 };
    if (passageId && (await runWrite((database) => saveQueue(database, 'reading', queue)))) {
      resumePassage({ passageId, scrollLine: 0 }, { isInQueue: true });
    }
  }

  function createHandler(open: (group: PassageGroup) => unknown) {
    return async () => void open(await getGroup());
  }

  return {
    read: { icon: 'menu-book', label: t`Read all`, onPress: createHandler(openReadingQueue) },
    study: { icon: 'school', label: t`Study all`, onPress: createHandler(openStudy) },
    recite: { icon: 'headphones', label: t`Recite all`, onPress: createHandler(openRecitation) },
    card: { icon: 'ios-share', label: t`Make card`, onPress: createHandler(openCardExport) },
  };
}
