import { useEffect, useState } from 'react';
import { useDevice } from '../../../context/DeviceContext';
import { useIsScreenActive } from './useIsScreenActive';
import { useLocationConsent } from './useLocationConsent';

function getAccess({ permission, wasRefused, hasConsent }) {
  if (permission === undefined) {
    return 'checking';
  }
  if (permission === 'granted') {
    return hasConsent ? 'granted' : 'requestable';
  }
  return permission === 'blocked' || wasRefused ? 'denied' : 'requestable';
}

/**
 * Watches the position while the screen is active, once the user has consented and granted the permission.
 * `access` is checking, requestable, granted or denied. `position` is undefined until the first reading, and
 * null without a fix.
 */
export function useLivePosition() {
  const { location, permissions } = useDevice();
  const { hasConsent, hasRecordedConsent, requestConsent } = useLocationConsent();
  const isActive = useIsScreenActive();
  const [permission, setPermission] = useState();
  // Android reports a refusal only in answer to a request, never to a check.
  const [wasRefused, setRefused] = useState(false);
  const [position, setPosition] = useState();
  const access = getAccess({ permission, wasRefused, hasConsent });

  useEffect(() => {
    if (isActive) {
      permissions.checkPermission('location').then(setPermission);
    }
  }, [isActive, permissions]);

  useEffect(() => {
    if (!isActive || access !== 'granted') {
      return undefined;
    }
    const stopWatching = location.watchPosition(setPosition);
    return () => {
      stopWatching();
      setPosition(undefined);
    };
  }, [access, isActive, location]);

  /** Asks for what is still needed, and resolves to whether the position may be read. */
  async function requestAccess() {
    if (!(await requestConsent())) {
      return false;
    }
    const answer = await permissions.requestPermission('location');
    setPermission(answer);
    setRefused(answer !== 'granted');
    return answer === 'granted';
  }

  async function readPosition() {
    return position ?? location.getPosition();
  }

  return { access, position, hasRecordedConsent, requestAccess, readPosition };
}
