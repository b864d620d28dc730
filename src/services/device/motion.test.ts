import { Accelerometer, Gyroscope } from 'expo-sensors';

import { createMotionService } from './motion';

jest.mock('expo-sensors', () => ({
  Accelerometer: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
  Gyroscope: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

const READING = { timestamp: 12.5, x: 0, y: -0.5, z: 1 };

it('converts the accelerometer from g to m/s²', () => {
  const listener = jest.fn();
  createMotionService().watchAccelerometer(listener);

  jest.mocked(Accelerometer.addListener).mock.lastCall?.[0](READING);

  expect(listener).toHaveBeenCalledWith({ timeS: 12.5, x: 0, y: -4.903325, z: 9.80665 });
});

it('passes the gyroscope on in rad/s', () => {
  const listener = jest.fn();
  createMotionService().watchGyroscope(listener);

  jest.mocked(Gyroscope.addListener).mock.lastCall?.[0](READING);

  expect(listener).toHaveBeenCalledWith({ timeS: 12.5, x: 0, y: -0.5, z: 1 });
});
