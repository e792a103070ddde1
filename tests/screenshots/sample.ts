import { randomUUID } from 'node:crypto';

import { getLocalTime } from '../../dev/seed/localTime';
import { DEFAULT_WORKSHOP_NAME, type Workshop } from '../support/workshop';

export const ORGANIZATION_NAME = `${DEFAULT_WORKSHOP_NAME} and Cargo Bike Repair Cooperative`;
export const MANAGER_NAME = 'Alexandria Rivera-Montgomery de la Cruz';
export const PHOTO_PATH = 'dev/seed/photos/cassette.jpg';
export const NOTE_BODY = 'The rear hub bearings are pitted. Quoted for a new wheel, and waiting to hear back.';

export const CUSTOMER = {
  name: 'Wilhelmina Featherstonehaugh-Cholmondeley',
  phone: '+1 (802) 555-0142',
  email: 'wilhelmina.featherstonehaugh-cholmondeley@accounts.example.com',
  address: 'Apartment 14B, The Old Granary Buildings, 12 Quarry Lane, Lakeside',
  lat: 44.4896,
  lng: -73.1834,
};

const ITEM_TITLES = [
  'Replace the chain, cassette and both chainrings, then index the gears',
  'Bleed brakes',
  'True both wheels',
  'Test ride',
];

export type Sample = Awaited<ReturnType<typeof createSample>>;

/** Fills `workshop` with long names and a job in each status. `job` is the first of today's list. */
export async function createSample(workshop: Workshop) {
  const { manager } = workshop;
  const mechanic = await workshop.addMember('Oluwadamilare Okafor-Vanderbilt-Ramaswamy');
  const customerId = await workshop.createCustomer(CUSTOMER);
  const { address, lat, lng } = CUSTOMER;
  const bike = 'Riese & Müller Load4 75 Rohloff HS cargo e-bike, peanut brown';
  const fields = { customerId, address, lat, lng, bike, assignedMechanicId: mechanic.id };

  const job = await workshop.createJob({
    ...fields,
    status: 'awaiting_parts',
    collectionAt: getLocalTime(0, '10:30'),
    dropoffAt: getLocalTime(3, '16:00'),
    requirements: 'Gears skip under load. Set up tubeless if the rims allow, and call before any extra work.',
    itemTitles: ITEM_TITLES,
    noteBodies: [
      'Gate code is 4417.',
      'Battery is on the charger.',
      'Ordered pads.',
      'Chased.',
      'Due Friday.',
      NOTE_BODY,
    ],
  });
  await workshop.createJob({ ...fields, collectionAt: getLocalTime(0, '14:00') });
  await workshop.createJob({
    customer: { name: 'Mateo Álvarez' },
    bike: 'Tern GSD',
    address: '48 Ferry Road, Lakeside',
    lat: 44.468,
    lng: -73.207,
    collectionAt: getLocalTime(0, '15:15'),
    assignedMechanicId: manager.id,
  });
  await workshop.createJob({ customer: { name: 'Li Na' }, status: 'ready', dropoffAt: getLocalTime(0, '17:00') });
  await workshop.createJob({ ...fields, status: 'in_progress', collectionAt: getLocalTime(-9, '10:00') });
  await workshop.createJob({ ...fields, status: 'collected', dropoffAt: getLocalTime(9, '11:00') });
  await workshop.createJob({ ...fields, status: 'delivered' });
  await workshop.createJob({ customer: { name: 'Imani Brooks' }, bike: 'Brompton', status: 'cancelled' });

  const template = { templateId: randomUUID(), name: 'Annual service for cargo and electric bikes' };
  await workshop.applyOperations([{ op: 'template.save', payload: { ...template, itemTitles: ITEM_TITLES } }]);
  await mechanic.api.applyOperations(workshop.id, [
    { op: 'serviceItem.setDone', payload: { jobId: job.id, serviceItemId: job.serviceItems[0].id, done: true } },
  ]);

  const deleteJob = () => workshop.applyOperations([{ op: 'job.delete', payload: { jobId: job.id } }]);
  return { manager, mechanic, job, deleteJob };
}
