import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Modal } from 'react-native';

import { motion } from '@/src/theme';
import { buildLeg } from '@/test/factories';
import { createFakePermission, createFakeServices } from '@/test/fake-services';
import { emitSocketEvent } from '@/test/fake-socket';
import { flushUpdates, pressButton, renderApp } from '@/test/render-app';

import { MAX_PHOTO_COUNT } from '../lib/local-photo';
import { DraftPhotos } from './DraftPhotos';
import { MessageAttachments } from './MessageAttachments';
import { PhotoButton } from './PhotoButton';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resize = jest.fn();

function buildAttachment(id, fields = {}) {
  const url = `https://api.example/${id}`;
  const photo = { state: 'photo', fileName: 'Photo.jpg', width: 800, height: 600 };
  return { id, url, thumbnailUrl: `${url}/thumbnail`, sizeBytes: 1000, ...photo, ...fields };
}

function Composer() {
  const [photos, setPhotos] = useState([]);
  return (
    <>
      <DraftPhotos
        photos={photos}
        onRemove={(photo) => setPhotos(photos.filter((other) => other !== photo))}
      />
      <PhotoButton
        remainingCount={MAX_PHOTO_COUNT - photos.length}
        onAdd={(addedPhotos) => setPhotos([...photos, ...addedPhotos])}
      />
    </>
  );
}

function renderScreen(Component, services = createFakeServices()) {
  return renderApp('/calls', { routes: { '(app)/(tabs)/calls': Component }, services });
}

function renderAttachments(attachments) {
  return renderScreen(() => <MessageAttachments attachments={attachments} />);
}

async function chooseSource(name) {
  await pressButton('Add photos');
  await pressButton(name);
  await act(() => jest.advanceTimersByTimeAsync(motion.normal));
  await act(() => jest.advanceTimersByTimeAsync(motion.slow - motion.normal));
  await flushUpdates();
}

async function choosePhotos(names) {
  launchImageLibraryAsync.mockResolvedValue({ assets: names.map((uri) => ({ uri })) });
  await chooseSource(/Choose from library/);
}

const getDraftPhotoCount = () => screen.queryAllByRole('button', { name: /Remove photo/ }).length;

beforeEach(() => {
  ImageManipulator.manipulate.mockImplementation((uri) => ({
    resize,
    release() {},
    async renderAsync() {
      if (uri === 'corrupt') throw new Error('Cannot decode');
      const size = uri === 'portrait' ? { width: 3000, height: 4000 } : { width: 80, height: 60 };
      return { ...size, release() {}, saveAsync: async () => ({ uri, ...size }) };
    },
  }));
});

test('resizes the longer side of a large photo only', async () => {
  await renderScreen(Composer);

  await choosePhotos(['portrait', 'small']);

  expect(resize.mock.calls).toEqual([[{ height: 1600 }]]);
});

test('adds the readable photos and reports the other', async () => {
  await renderScreen(Composer);

  await choosePhotos(['a', 'corrupt', 'b']);

  expect(getDraftPhotoCount()).toBe(2);
  expect(await screen.findByText('1 photo couldn’t be read. Choose another.')).toBeOnTheScreen();
});

test('stops at five photos when the picker returns more', async () => {
  await renderScreen(Composer);

  await choosePhotos([...'abcdef']);

  expect(getDraftPhotoCount()).toBe(5);
  expect(await screen.findByText('A text can have up to 5 photos.')).toBeOnTheScreen();
});

test('removing a photo deletes its file', async () => {
  const { services } = await renderScreen(Composer);
  await choosePhotos(['a', 'b']);

  await pressButton('Remove photo 2');

  expect(services.photoStorage.deletePhoto.mock.calls).toEqual([[expect.stringMatching(/\/b$/)]]);
});

test('a blocked camera leads to system settings', async () => {
  const cameraPermission = createFakePermission('blocked');
  await renderScreen(Composer, { ...createFakeServices(), cameraPermission });

  await chooseSource(/Take a photo/);
  await pressButton('Open settings');

  expect(cameraPermission.openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('the system picker opens only after the sheet has closed', async () => {
  await renderScreen(Composer);
  let modalCount;
  launchImageLibraryAsync.mockImplementation(async () => {
    modalCount = screen.UNSAFE_queryAllByType(Modal).length;
    return { assets: null };
  });

  await chooseSource(/Choose from library/);

  expect(modalCount).toBe(0);
});

test('an incoming call closes the viewer only after the share sheet', async () => {
  const { services } = await renderAttachments([buildAttachment('a')]);
  let closeShareSheet;
  services.files.shareFile.mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));
  await pressButton(/^Photo/);
  await pressButton('Share photo');

  await emitSocketEvent('leg.updated', buildLeg());
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);

  closeShareSheet();
  await flushUpdates();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test('the viewer opens at the pressed photo and shares it', async () => {
  const { services } = await renderAttachments([buildAttachment('a'), buildAttachment('b')]);

  await pressButton('Photo 2 of 2');
  await pressButton('Share photo');

  expect(services.files.shareFile).toHaveBeenCalledWith('https://api.example/b', 'Photo.jpg');
});

test('a photo that fails to load can be retried', async () => {
  await renderAttachments([buildAttachment('a')]);
  fireEvent(screen.UNSAFE_getByType(Image), 'error', { nativeEvent: {} });

  await pressButton('Photo didn’t load. Retry');

  expect(screen.UNSAFE_getByType(Image).props.source.cacheKey).toBe('a.thumbnail');
});

test.each([
  ['file', 'Quote.pdf, 2.4 MB'],
  ['pending', 'Quote.pdf, Receiving…'],
  ['unavailable', 'Quote.pdf, Couldn’t be received. Ask them to send it again.'],
])('an attachment in the state %s is labelled "%s"', async (state, name) => {
  const fields = { state, fileName: 'Quote.pdf', sizeBytes: 2_400_000, width: null, height: null };

  await renderAttachments([buildAttachment('a', fields)]);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
