import { randomUUID } from 'node:crypto';

import { openUserData } from '@/user-data/open-user-data';

import { createFakeAudio } from '../../dev/fakes/audio';
import { createFakeHandwritingRecognizer } from '../../dev/fakes/handwriting';
import { createFakeOnDeviceModel } from '../../dev/fakes/on-device-model';
import { createFakeSystem } from '../../dev/fakes/system';
import { openSampleCorpus } from './sample-corpus';
import { createTestStorage } from './storage';

export function createMemoryFlagStore(initialFlags = {}) {
  const flags = new Map(Object.entries(initialFlags));
  return {
    getItem: async (key) => flags.get(key) ?? null,
    setItem: async (key, value) => void flags.set(key, value),
  };
}

/** The services of a phone whose learner has seen the tour and the first-use hint. */
export function createTestServices(overrides = {}) {
  return {
    isDesktop: false,
    clock: { now: () => new Date() },
    flagStore: createMemoryFlagStore({ tourDone: 'true', glossHintSeen: 'true' }),
    createId: randomUUID,
    openCorpusDatabase: async () => openSampleCorpus().database,
    storage: createTestStorage(),
    audio: createFakeAudio(),
    system: createFakeSystem(),
    handwritingRecognizer: createFakeHandwritingRecognizer(),
    onDeviceModel: createFakeOnDeviceModel(),
    ...overrides,
  };
}

/** Opens an empty, migrated user database, for tests of logic. */
export function openTestDatabase(clock = { now: () => new Date() }) {
  return openUserData({ storage: createTestStorage(), clock });
}
