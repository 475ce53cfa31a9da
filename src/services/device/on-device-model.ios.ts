import { AppleFoundationModels } from '@react-native-ai/apple';

import type { OnDeviceModel } from '../on-device-model';

/** The model's 4,096-token context includes the answer. */
const MAX_ANSWER_TOKENS = 700;

export const onDeviceModel: OnDeviceModel = {
  isAvailable: () => AppleFoundationModels.isAvailable(),
  async generateText({ instructions, prompt }) {
    const parts = await AppleFoundationModels.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: prompt },
      ],
      { maxTokens: MAX_ANSWER_TOKENS },
    );
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
};
