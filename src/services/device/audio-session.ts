import { Mutex } from 'async-mutex';
import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';

import type { AudioSession } from '@/services/audio';

import silenceAsset from '../../../assets/generated/silence.wav';

const STATUS_INTERVAL_MS = 250;

export function createAudioSession(): AudioSession {
  // Activation is asynchronous, and a command sent meanwhile must reach the new player.
  const mutex = new Mutex();
  let active: { player: AudioPlayer; subscription: { remove(): void } } | null = null;

  function runCommand(command: (player: AudioPlayer) => unknown): void {
    // A command fails only when the system has already taken the player or the session away.
    mutex.runExclusive(() => active && command(active.player)).catch(() => undefined);
  }

  return {
    activate: (metadata, onStatus) =>
      mutex.runExclusive(async () => {
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'doNotMix',
        });
        // After a deactivation Android ignores play() until audio is enabled again.
        await setIsAudioActiveAsync(true);
        const player = createAudioPlayer(silenceAsset, {
          updateInterval: STATUS_INTERVAL_MS,
          keepAudioSessionActive: true,
        });
        const subscription = player.addListener('playbackStatusUpdate', ({ timeControlStatus }) => {
          // iOS also reports a waiting state while it buffers, which is neither.
          if (timeControlStatus === 'playing') onStatus(true);
          if (timeControlStatus === 'paused') onStatus(false);
        });
        active = { player, subscription };
        player.loop = true;
        player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
        player.play();
      }),
    setMetadata: (metadata) => runCommand((player) => player.updateLockScreenMetadata(metadata)),
    play: () => runCommand((player) => player.play()),
    pause: () => runCommand((player) => player.pause()),
    deactivate: () =>
      runCommand((player) => {
        active?.subscription.remove();
        active = null;
        player.pause();
        player.setActiveForLockScreen(false);
        player.remove();
        player.release();
        return setIsAudioActiveAsync(false);
      }),
    overrideSilentMode: () =>
      mutex.runExclusive(async () => {
        if (!active) await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      }),
    getTimeMs: () => performance.now(),
  };
}
