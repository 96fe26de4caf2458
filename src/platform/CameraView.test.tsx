import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { CameraView } from './CameraView';
import { renderComponent } from '../../test/support/renderComponent';

// expo-camera's JavaScript runs. Only its native view is replaced.
const mockTakePicture = jest.fn();
jest.mock('expo-camera/build/ExpoCamera', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return function NativeCamera({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ takePicture: mockTakePicture }));
    return <View testID="nativeCamera" {...props} />;
  };
});

function renderCamera() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  renderComponent(<CameraView {...props} />);
  return props;
}

describe('CameraView', () => {
  it('calls onReady when the camera starts', () => {
    const { onReady } = renderCamera();

    fireEvent(screen.getByTestId('nativeCamera'), 'cameraReady');

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('calls onError when the camera fails to start', () => {
    const { onError } = renderCamera();

    fireEvent(screen.getByTestId('nativeCamera'), 'mountError', {
      nativeEvent: { message: 'Busy' },
    });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('resolves takePhoto to the URI of the picture', async () => {
    mockTakePicture.mockResolvedValue({ uri: 'file:///cache/Camera/1.jpg' });
    const { ref } = renderCamera();

    expect(await ref.current.takePhoto()).toBe('file:///cache/Camera/1.jpg');
  });

  it('rejects takePhoto after unmounting', async () => {
    const handle = renderCamera().ref.current;

    screen.unmount();

    await expect(handle.takePhoto()).rejects.toThrow('takePhoto requires a mounted CameraView');
  });
});
