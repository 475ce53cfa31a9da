import { useNavigation, useRoute } from 'expo-router';
import { useState } from 'react';

import { truncateQuery } from './engine/parse-query';

type RouteParameters = Record<string, string | string[] | undefined>;

/** The text of a query field. The route parameter `parameterName` supplies it until the next edit. */
export function useLinkedText(parameterName: string): [string, (text: string) => void] {
  const navigation = useNavigation<{ setParams(parameters: RouteParameters): void }>();
  // useLocalSearchParams would decode the value a second time, turning a typed "%26" into "&".
  const parameters = useRoute().params as RouteParameters | undefined;
  const [linkedText] = [parameters?.[parameterName]].flat();
  const [text, setText] = useState(linkedText ?? '');
  const [previousLinkedText, setPreviousLinkedText] = useState(linkedText);
  if (linkedText !== previousLinkedText) {
    setPreviousLinkedText(linkedText);
    if (linkedText !== undefined) setText(linkedText);
  }

  function editText(editedText: string) {
    setText(editedText);
    // Without the parameter, the same link takes effect when it arrives again.
    if (linkedText !== undefined) navigation.setParams({ [parameterName]: undefined });
  }

  return [truncateQuery(text), editText];
}
