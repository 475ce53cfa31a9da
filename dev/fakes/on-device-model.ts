import type { ModelRequest, OnDeviceModel } from '@/services/on-device-model';

export const FAKE_ANSWER =
  'This is a stand-in answer. On a phone with an on-device model, the model’s answer appears here.';

const RESPONSE_DELAY_MS = { normal: 600, slow: 60_000 };

export function createFakeOnDeviceModel(state?: 'unavailable' | 'slow' | 'failing') {
  const requests: ModelRequest[] = [];
  const model: OnDeviceModel = {
    isAvailable: () => state !== 'unavailable',
    async generateText(request) {
      requests.push(request);
      await new Promise((resolve) =>
        setTimeout(resolve, RESPONSE_DELAY_MS[state === 'slow' ? 'slow' : 'normal']),
      );
      if (state === 'failing') throw new Error('generation failed');
      return FAKE_ANSWER;
    },
  };
  return { ...model, requests };
}
