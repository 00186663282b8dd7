import { FakeFileService } from '../../../dev/fakes/FakeFileService';
import { OutlineImportStore } from './OutlineImportStore';

function createStore() {
  const services = { files: new FakeFileService(), logError: jest.fn() };
  return { ...services, store: new OutlineImportStore(services, 30) };
}

test('refuses a file over 200 KB without reading it', async () => {
  const { store, files } = createStore();
  files.fileToPick = { sizeBytes: 204_801, readBytes: jest.fn() };

  await store.previewPickedFile();

  expect(store.failure).toBe('tooLarge');
  expect(files.fileToPick.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['invalid UTF-8', Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
  ['UTF-16 without a byte order mark', Uint8Array.of(0x23, 0, 0x20, 0, 0x41, 0)],
])('refuses %s as not text', async (_, bytes) => {
  const { store, files } = createStore();
  files.setFileToPick(bytes);

  await store.previewPickedFile();

  expect(store.failure).toBe('notText');
});

test('reports and logs a read error', async () => {
  const { store, files, logError } = createStore();
  const error = new Error('The file is not downloaded');
  files.fileToPick = { sizeBytes: 10, readBytes: () => Promise.reject(error) };

  await store.previewPickedFile();

  expect(store.failure).toBe('unreadable');
  expect(logError).toHaveBeenCalledWith('Read outline file', error);
});

test('changes nothing when the picker is cancelled', async () => {
  const { store } = createStore();
  store.setPastedText('# Mars');

  await store.previewPickedFile();

  expect(store).toMatchObject({
    pastedText: '# Mars',
    failure: null,
    preview: null,
    isReadingFile: false,
  });
});

test('reports text that is only whitespace as empty', () => {
  const { store } = createStore();
  store.setPastedText(' \n');

  store.previewPastedText();

  expect(store.failure).toBe('empty');
});

test('clears the failure when the text changes', () => {
  const { store } = createStore();
  store.previewPastedText();

  store.setPastedText('#');

  expect(store.failure).toBeNull();
});
