import { createClip } from '../support/engine/fakeSessionApi';
import { launchApp } from './support/launchApp';

const CLIP = createClip('Oh, You Went Hiking?');

async function loadPlayer() {
  const { phone, services } = launchApp();
  return { phone, player: await services.speaker.loadClip(CLIP) };
}

describe('the speaker', () => {
  it("plays a clip's bytes from memory, unchanged", async () => {
    const { phone, player } = await loadPlayer();

    const playback = player.play();
    await phone.clock.advanceTime(CLIP.durationMs);
    await playback;

    expect(phone.playback.playedClips).toMatchObject([{ text: CLIP.text }]);
  });

  it('resolves the playback of a released clip, for which the library never calls back', async () => {
    const { player } = await loadPlayer();
    const playback = player.play();

    player.release();

    await expect(playback).resolves.toBeUndefined();
  });

  it('does not play a clip that was released first', async () => {
    const { phone, player } = await loadPlayer();
    player.release();

    await player.play();

    expect(phone.playback.playedClips).toEqual([]);
  });

  it('changes the volume of a playing clip', async () => {
    const { phone, player } = await loadPlayer();
    void player.play();

    player.setVolume(0.15);

    expect(phone.playback.listActivePlayers()).toMatchObject([
      { volume: 0.15 },
    ]);
  });

  it('rejects if the system refuses playback', async () => {
    const { phone, player } = await loadPlayer();
    phone.prepareOutput = () => false;

    await expect(player.play()).rejects.toThrow('Sound playback failed');
  });

  it('rejects a clip that cannot be decoded', async () => {
    const { speaker } = launchApp().services;

    await expect(speaker.loadClip({ ...CLIP, wavBase64: '' })).rejects.toThrow(
      'Sound failed to load',
    );
  });
});
