import type { Device } from '../../services/device';
import { useServices } from './useServices';

type DeviceEffect = (device: Device) => Promise<void>;

/** Runs a side effect, such as a haptic, whose failure must not fail the action that caused it. */
export function useDeviceEffect(): (effect: DeviceEffect) => void {
  const { device, logger } = useServices();
  return (effect) => {
    effect(device).catch((error: unknown) => logger.logError('device effect failed', error));
  };
}
