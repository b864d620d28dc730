import { create } from '@bufbuild/protobuf';

import type { SessionProfile } from '@/types/projection';

import { type UnitIdentity, UnitIdentitySchema, VehicleType } from './proto';

/**
 * The phone stores a record per make, model, year and vehicle id, and the stored vehicle type
 * overrides a later one. These values must never change, and each type needs its own id.
 */
export function createUnitIdentity({
  identity,
  audioOutput,
}: Pick<SessionProfile, 'identity' | 'audioOutput'>): UnitIdentity {
  // Only a motorcycle may omit the microphone, which makes the phone use its own or the headset's.
  const isMotorcycle = audioOutput === 'phone';
  return create(UnitIdentitySchema, {
    make: 'Binnacle',
    model: 'Head unit',
    year: '2027',
    vehicleId: `${identity.unitId}-${isMotorcycle ? 'motorcycle' : 'car'}`,
    unitMake: 'Binnacle',
    unitModel: 'Binnacle',
    softwareBuild: '1',
    softwareVersion: identity.softwareVersion,
    vehicleType: isMotorcycle ? VehicleType.MOTORCYCLE : undefined,
  });
}
