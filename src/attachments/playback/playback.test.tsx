import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTreatmentFixture, type TreatmentFixture } from '@test/attachments';
import { pressControl, renderApp } from '@test/renderApp';

let fixture: TreatmentFixture;
let sound: TreatmentFixture['services']['audioPlayer']['sounds'][number];

beforeEach(async () => {
  fixture = await createTreatmentFixture();
  for (const title of ['Advice', 'Results']) {
    await fixture.addRemoteFile({ title, kind: 'voice', mimeType: 'audio/mp4', durationSec: 80 });
  }
  await renderApp(fixture, fixture.path);
  await pressControl('Play Advice');
  await screen.findByText('0:00 of 1:20');
  sound = fixture.services.audioPlayer.sounds[0]!;
});

it('pauses', async () => {
  await pressControl('Pause Advice');

  expect(sound.status.state).toBe('paused');
});

it.each([
  [40, 25],
  [10, 0],
])('goes back from %d s to %d s', async (positionSec, expected) => {
  act(() => sound.updateStatus({ positionSec }));

  await pressControl('Back 15 seconds');

  expect(sound.status.positionSec).toBe(expected);
});

it('seeks to where the waveform is tapped', () => {
  const seekBar = screen.getByRole('slider');
  fireEvent(seekBar, 'layout', { nativeEvent: { layout: { width: 200 } } });

  fireEvent(seekBar, 'responderRelease', { nativeEvent: { locationX: 150 } });

  expect(sound.status.positionSec).toBe(60);
});

it('changes speed', async () => {
  await pressControl('Speed 1×');

  expect(sound.rate).toBe(1.25);
});

it('plays a finished voice note from its start', async () => {
  act(() => sound.updateStatus({ state: 'finished', positionSec: 80 }));

  await pressControl('Play Advice');

  await screen.findByRole('button', { name: 'Pause Advice' });
  expect(sound.status).toEqual({ state: 'playing', positionSec: 0 });
});

it('stops when another voice note plays', async () => {
  await pressControl('Play Results');

  await screen.findByText('0:00 of 1:20');
  expect(sound.isReleased).toBe(true);
});

it('stops when its screen is left', async () => {
  await act(async () => router.push('/files'));

  expect(sound.isReleased).toBe(true);
});

it('is refused during a recording', async () => {
  await pressControl('Record a voice note');
  await screen.findByText('Recording');

  await pressControl('Play Advice');

  expect(await screen.findByText('Stop recording first, then you can listen.')).toBeVisible();
});
