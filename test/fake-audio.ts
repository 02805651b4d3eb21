function createFakePlayer() {
  return {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

const hookPlayer = createFakePlayer();

/** Replaces expo-audio's playback API, whose native module Jest does not have. */
export const createAudioPlayer = jest.fn(createFakePlayer);
export const setAudioModeAsync = jest.fn(async () => {});
export const useAudioPlayer = () => hookPlayer;
export const useAudioPlayerStatus = () => ({ playing: false, currentTime: 0, duration: 0 });
