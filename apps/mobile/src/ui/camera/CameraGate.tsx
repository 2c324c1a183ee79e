import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { CameraPermission } from '../../platform/Camera.ts';
import { usePlatformServices } from '../../platform/usePlatformServices.ts';
import { Button } from '../Button.tsx';
import { EmptyState } from '../EmptyState.tsx';

/** Requests the permission once, and checks it again when the owner returns from Settings. */
function useCameraPermission(): CameraPermission | null {
  const { camera } = usePlatformServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  useEffect(() => {
    void camera.requestPermission().then(setPermission);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void camera.checkPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera]);
  return permission;
}

interface CameraGateProps {
  children: ReactNode;
  /** A button for doing the same job without the camera. */
  alternative?: ReactNode;
}

/** Renders `children` only when the camera may be used, and explains the other cases. */
export function CameraGate({ children, alternative }: CameraGateProps): ReactNode {
  const { system } = usePlatformServices();
  switch (useCameraPermission()) {
    case null:
      return null;
    case 'granted':
      return children;
    case 'denied':
      return (
        <EmptyState
          icon={CameraOff}
          tone="attention"
          title="Camera access is off"
          message="To scan, allow this app to use the camera in Settings."
        >
          <Button label="Open Settings" onPress={() => void system.openAppSettings()} />
          {alternative}
        </EmptyState>
      );
    case 'unavailable':
      return (
        <EmptyState
          icon={CameraOff}
          tone="neutral"
          title="No camera found"
          message="This device has no camera that the app can use."
        >
          {alternative}
        </EmptyState>
      );
  }
}
