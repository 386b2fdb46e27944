import { jest } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { Camera, ViewfinderProps } from '@/devices/types';

import type { TestClock } from '../phone/clock';

const REACH_FOR_NEXT_ITEM_MS = 2000;

interface PhoneCamera {
  /** The rep's answer to the system's question. */
  allowed: boolean;
  /** Null while the camera is off. */
  viewfinder: ViewfinderProps | null;
  openSettings: Camera['openSettings'];
  letTimePass: () => void;
}

/** The system's side of the camera. Opening the app resets it. */
export const phoneCamera = freshCamera();

function freshCamera(clock?: TestClock): PhoneCamera {
  return {
    allowed: true,
    viewfinder: null,
    openSettings: jest.fn(async () => {}),
    letTimePass: () => clock?.advance(REACH_FOR_NEXT_ITEM_MS),
  };
}

function Viewfinder(props: ViewfinderProps) {
  useEffect(() => {
    phoneCamera.viewfinder = props;
    return () => {
      phoneCamera.viewfinder = null;
    };
  }, [props]);
  return null;
}

export function testCamera(clock: TestClock): Camera {
  Object.assign(phoneCamera, freshCamera(clock));
  const isAllowed = async () => phoneCamera.allowed;
  return {
    isAllowed,
    askPermission: isAllowed,
    openSettings: phoneCamera.openSettings,
    Viewfinder,
  };
}

/** Picks up an item and holds its label before the camera. The scanner must be open. */
export async function scan(code: string): Promise<void> {
  await waitFor(() => {
    if (!phoneCamera.viewfinder) throw new Error('The camera is not running');
  });
  await act(async () => {
    phoneCamera.letTimePass();
    phoneCamera.viewfinder?.onBarcode(code);
  });
}
