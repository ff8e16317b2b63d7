import { act, fireEvent, renderAsync, renderHookAsync, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';
import { extractTextFromImage } from 'expo-text-extractor';
import { Suspense } from 'react';
import { AppState, Platform } from 'react-native';
import { useCameraAccess } from '@/features/classLists/scan/CameraAccess';
import { phoneReading } from '@/lib/device/reading/phone';

const mockPostMessage = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return <View testID="webView" {...props} />;
  }
  return { WebView };
});

function createCachedFile(directory, name) {
  const file = new File(Paths.cache, directory, name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.create({ overwrite: true });
  file.write(Uint8Array.of(1, 2, 255));
  return file;
}

beforeEach(() => jest.clearAllMocks());

describe('pickFile', () => {
  let copy;
  beforeEach(() => {
    copy = createCachedFile('DocumentPicker', 'uuid.csv');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: '7-A.csv' }] });
  });

  test('offers every file type and asks for a copy in the cache', async () => {
    await phoneReading.pickFile(3);
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test('returns the name and the bytes, and deletes the copy', async () => {
    const { name, bytes } = await phoneReading.pickFile(3);
    expect([name, [...bytes], copy.exists]).toEqual(['7-A.csv', [1, 2, 255], false]);
  });

  test('refuses a file over maxBytes, and deletes the copy', async () => {
    await expect(phoneReading.pickFile(2)).rejects.toThrow('larger than the limit');
    expect(copy.exists).toBe(false);
  });

  test('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await phoneReading.pickFile(3)).toBeNull();
  });
});

describe('recogniseText', () => {
  const PHOTO_URI = 'file:///cache/Camera/photo.jpg';
  // Neither object has resize or crop, so shrinking the photo fails these tests.
  const image = { saveAsync: jest.fn(), release: jest.fn() };
  const context = { renderAsync: async () => image, release: jest.fn() };
  let uprightCopy;

  beforeEach(() => {
    uprightCopy = createCachedFile('ImageManipulator', 'upright%20copy.jpg');
    ImageManipulator.manipulate.mockReturnValue(context);
    image.saveAsync.mockResolvedValue({ uri: uprightCopy.uri });
    extractTextFromImage.mockResolvedValue(['15 Ali Kaya']);
  });

  test('reads a copy that was rendered upright at full quality', async () => {
    expect(await phoneReading.recogniseText(PHOTO_URI)).toEqual(['15 Ali Kaya']);
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PHOTO_URI);
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 1 });
  });

  test('percent-decodes the path on Android only', async () => {
    await phoneReading.recogniseText(PHOTO_URI);
    expect(uprightCopy.uri).toContain('%');
    expect(extractTextFromImage).toHaveBeenCalledWith(
      Platform.select({ android: decodeURIComponent(uprightCopy.uri), ios: uprightCopy.uri }),
    );
  });

  test('releases both native images and deletes the copy', async () => {
    await phoneReading.recogniseText(PHOTO_URI);
    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
    expect(uprightCopy.exists).toBe(false);
  });

  test('rejects when the recogniser fails, and deletes the copy', async () => {
    extractTextFromImage.mockRejectedValue(new Error('The model is unavailable'));
    await expect(phoneReading.recogniseText(PHOTO_URI)).rejects.toThrow('The model is unavailable');
    expect(uprightCopy.exists).toBe(false);
  });
});

test('deletePhoto deletes the file, and may be called again', async () => {
  const photo = createCachedFile('Camera', 'photo.jpg');
  await phoneReading.deletePhoto(photo.uri);
  await phoneReading.deletePhoto(photo.uri);
  expect(photo.exists).toBe(false);
});

test("openSystemSettings opens the app's page in the system settings", async () => {
  await phoneReading.openSystemSettings();
  expect(openSettings).toHaveBeenCalledWith();
});

test('a denied camera permission is checked again when the app returns to the foreground', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  const { result } = await renderHookAsync(useCameraAccess);
  expect(result.current[0].granted).toBe(false);

  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  await act(async () => onAppStateChange('active'));
  expect(result.current[0].granted).toBe(true);
});

describe('HiddenPage', () => {
  const onMessage = jest.fn();
  const onFailure = jest.fn();
  let webView;

  beforeEach(async () => {
    await renderAsync(
      <Suspense>
        <phoneReading.HiddenPage
          html="<script></script>"
          message="JVBERg=="
          onMessage={onMessage}
          onFailure={onFailure}
        />
      </Suspense>,
    );
    webView = screen.getByTestId('webView', { includeHiddenElements: true });
  });

  test('loads the inline HTML and no other URL', () => {
    const { source, originWhitelist, onShouldStartLoadWithRequest } = webView.props;
    expect(source).toEqual({ html: '<script></script>' });
    // The library hands a URL outside originWhitelist to the system browser.
    expect(originWhitelist).toEqual(['*']);
    expect(onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
  });

  test('posts the message only after the page has loaded', () => {
    expect(mockPostMessage).not.toHaveBeenCalled();
    fireEvent(webView, 'load');
    expect(mockPostMessage.mock.calls).toEqual([['JVBERg==']]);
  });

  test("forwards the page's messages", () => {
    fireEvent(webView, 'message', { nativeEvent: { data: '{"type":"opened"}' } });
    expect(onMessage).toHaveBeenCalledWith('{"type":"opened"}');
  });

  test.each(['error', 'renderProcessGone', 'contentProcessDidTerminate'])(
    'reports %s as a failure',
    (eventName) => {
      fireEvent(webView, eventName);
      expect(onFailure).toHaveBeenCalledTimes(1);
    },
  );
});
