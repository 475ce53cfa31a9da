import { useLingui } from '@lingui/react/macro';

import { useServices } from '@/services/services';
import { WIDGET_NAMES, type WidgetEntry, type WidgetName } from '@/services/widgets';

import { useForegroundSurfaceUpdate } from '../use-surface-update';
import { useWidgetTimelines } from './use-widget-timelines';

function TimelineUpdate({ name, timeline }: { name: WidgetName; timeline: WidgetEntry[] | undefined }) {
  const { t } = useLingui();
  const { widgets } = useServices().system;
  useForegroundSurfaceUpdate({
    value: timeline,
    publish: (entries) => widgets.setTimeline(name, entries),
    failureMessage: t`Your widgets could not be updated.`,
  });
  return null;
}

export function WidgetUpdates() {
  const { timelines } = useWidgetTimelines();
  return WIDGET_NAMES.map((name) => <TimelineUpdate key={name} name={name} timeline={timelines[name]} />);
}
