import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { getNextHookOrder } from '@domain/pulls';
import { createEntrySchema } from '@domain/schemas/entrySchema';

import { buildEntry } from './entryList';

const DEFAULT_VALUES = {
  newCompetitor: { firstName: '', lastName: '', hometown: '', active: true },
  newVehicle: { name: '' },
  exhibition: false,
};

// A retry after a lost acknowledgement must write the same documents.
const createIds = () => ({ entry: randomUUID(), competitor: randomUUID(), vehicle: randomUUID() });

/** One entry in the making. `driver` and `vehicle` are roster documents, or null for a new one. */
export function useEntryForm({ event, pullClass, entries, vehicles }) {
  const { vehicleType } = pullClass;
  const [ids] = useState(createIds);
  const [driver, setDriver] = useState(null);
  const [vehicle, setVehicle] = useState(null);
  const form = useForm({
    defaultValues: DEFAULT_VALUES,
    resolver: zodResolver(createEntrySchema({ isNewDriver: !driver, isNewVehicle: !vehicle })),
  });

  /** Also preselects the driver's own vehicle for this class, if they have one. */
  function selectDriver(nextDriver) {
    const ownVehicle = vehicles.find(
      (candidate) =>
        candidate.competitorId === nextDriver?.id && candidate.vehicleType === vehicleType,
    );
    setDriver(nextDriver);
    setVehicle(ownVehicle ?? null);
  }

  function buildSubmission(values) {
    const newCompetitor = driver ? undefined : { id: ids.competitor, ...values.newCompetitor };
    const competitor = driver ?? newCompetitor;
    const newVehicle = vehicle
      ? undefined
      : { id: ids.vehicle, competitorId: competitor.id, vehicleType, ...values.newVehicle };
    const entry = buildEntry({
      id: ids.entry,
      event,
      pullClass,
      competitor,
      vehicle: vehicle ?? newVehicle,
      hookOrder: getNextHookOrder(entries),
      exhibition: values.exhibition,
    });
    return { entry, newCompetitor, newVehicle };
  }

  return { form, driver, vehicle, selectDriver, selectVehicle: setVehicle, buildSubmission };
}
