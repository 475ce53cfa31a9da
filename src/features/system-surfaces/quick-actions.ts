import { SYSTEM_ACTIONS, type SystemAction } from './native-tables';

/** Returns the actions of the `quickActions` setting in its order, without unknown or repeated ids. */
export function findActions(actionIds: readonly string[]): SystemAction[] {
  return [...new Set(actionIds)].flatMap((actionId) => SYSTEM_ACTIONS.filter(({ id }) => id === actionId));
}
